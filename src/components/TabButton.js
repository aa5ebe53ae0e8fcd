import {StyleSheet} from 'react-native';
import {stageColours} from '../constants/theme';
import {ColoursContext} from '../hooks/useColours';
import {useTranslation} from '../hooks/useTranslation';
import {AppText} from './AppText';
import {Tappable} from './Tappable';

/** It words itself, so that a change of language does not redraw the navigator. */
export const TabButton = ({
  labelKey,
  icon: Icon,
  role,
  'aria-selected': selected,
  onPress,
}) => {
  const {t} = useTranslation();
  const tone = selected ? 'ink' : 'muted';
  return (
    <ColoursContext value={stageColours}>
      <Tappable
        label={t(labelKey)}
        role={role}
        aria-selected={selected}
        onPress={onPress}
        style={styles.tab}>
        <Icon size={22} color={stageColours[tone]} aria-hidden />
        <AppText
          variant="tab"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}>
          {t(labelKey)}
        </AppText>
      </Tappable>
    </ColoursContext>
  );
};

const styles = StyleSheet.create({
  tab: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3},
});

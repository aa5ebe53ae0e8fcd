import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {radius, space} from '../constants/theme';
import {useColours} from '../hooks/useColours';
import {useTranslation} from '../hooks/useTranslation';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

export const SheetHeader = ({title, label, dotColour, onClose}) => {
  const {t} = useTranslation();
  const colours = useColours();
  return (
    <View style={styles.header}>
      <View style={styles.words}>
        {label ? (
          <View style={styles.label}>
            <View
              style={[
                styles.dot,
                {backgroundColor: dotColour ?? colours.accentInk},
              ]}
            />
            <AppText variant="label" style={styles.words}>
              {label}
            </AppText>
          </View>
        ) : null}
        <AppText
          variant="heading"
          role="heading"
          aria-level={2}
          numberOfLines={3}>
          {title}
        </AppText>
      </View>
      {onClose && (
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingBottom: space.md,
  },
  words: {flex: 1},
  label: {flexDirection: 'row', alignItems: 'center', gap: 6},
  dot: {width: 8, height: 8, borderRadius: radius.pill},
});

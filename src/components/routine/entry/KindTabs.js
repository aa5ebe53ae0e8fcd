import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {colours, space} from '../../../constants/theme';
import {POINT_KINDS} from '../../../core/routines';
import {useTranslation} from '../../../hooks/useTranslation';
import {AppText} from '../../AppText';
import {Tappable} from '../../Tappable';

/** Which points the arena offers. Quieter than a segmented control, as it changes nothing in the step. */
export const KindTabs = memo(({value, onChange}) => {
  const {t} = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('routine.pointKind')}
      style={styles.row}>
      {POINT_KINDS.map(kind => (
        <Tappable
          key={kind}
          role="radio"
          aria-checked={kind === value}
          label={t(`routine.pointKinds.${kind}`)}
          onPress={() => onChange(kind)}
          style={[styles.tab, kind === value && styles.chosen]}>
          <AppText
            variant="control"
            tone={kind === value ? 'accentInk' : 'muted'}
            style={styles.text}>
            {t(`routine.pointKinds.${kind}`)}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    marginHorizontal: space.lg,
    marginBottom: space.xs,
  },
  tab: {
    flex: 1,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: colours.control,
  },
  chosen: {borderColor: colours.accent},
  text: {textAlign: 'center'},
});

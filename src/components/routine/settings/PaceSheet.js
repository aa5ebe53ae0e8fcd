import {StyleSheet, View} from 'react-native';
import {MOVING_GAITS} from '../../../constants/enumerations';
import {LIMITS} from '../../../constants/limits';
import {colours, space} from '../../../constants/theme';
import {arenaSize} from '../../../core/dressage';
import {
  everydayVariant,
  longSideRange,
  longSideSec,
  paceName,
  percentForLongSide,
} from '../../../core/routines';
import {formatClock} from '../../../core/typedValues';
import {useDocument} from '../../../hooks/useDocument';
import {usePatchRoutine, useRoutine} from '../../../hooks/useRoutine';
import {useTranslation} from '../../../hooks/useTranslation';
import {AppText} from '../../AppText';
import {Button} from '../../Button';
import {NumberField} from '../../NumberField';
import {Sheet} from '../../Sheet';

const STANDARD = {walk: 100, trot: 100, canter: 100};

export const PaceSheet = ({onClose}) => {
  const {t} = useTranslation();
  const pacePercent = useDocument(item => item.pacePercent);
  const {arena, totalSec} = useRoutine().ride;
  const patch = usePatchRoutine();
  const setPercent = (gait, percent) =>
    patch(routine => ({
      pacePercent: {...routine.pacePercent, [gait]: percent},
    }));

  return (
    <Sheet
      label={t('common.labelled', {
        label: t('routine.time'),
        value: formatClock(totalSec),
      })}
      title={t('pace.title')}
      onClose={onClose}>
      <AppText variant="caption" tone="muted">
        {t('pace.about', {metres: arenaSize(arena).lengthM})}
      </AppText>
      {MOVING_GAITS.map(gait => (
        <View
          key={gait}
          role="group"
          aria-label={t(`gaits.${gait}`)}
          style={styles.gait}>
          <View style={[styles.bar, {backgroundColor: colours.gait[gait]}]} />
          <View style={styles.fields}>
            <AppText variant="strong">
              {paceName(gait, everydayVariant(gait), t)}
            </AppText>
            <View style={styles.row}>
              <NumberField
                label={t('pace.speed')}
                unit="%"
                range={LIMITS.pacePercent}
                value={pacePercent[gait]}
                onChange={percent => setPercent(gait, percent)}
                style={styles.field}
              />
              <NumberField
                label={t('pace.longSide')}
                unit="s"
                range={longSideRange(gait, arena)}
                value={longSideSec(gait, pacePercent[gait], arena)}
                onChange={seconds =>
                  setPercent(gait, percentForLongSide(gait, seconds, arena))
                }
                style={styles.field}
              />
            </View>
          </View>
        </View>
      ))}
      <Button
        compact
        variant="secondary"
        label={t('pace.reset')}
        disabled={MOVING_GAITS.every(gait => pacePercent[gait] === 100)}
        onPress={() => patch({pacePercent: STANDARD})}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  gait: {flexDirection: 'row', gap: space.md},
  bar: {width: 5, borderRadius: 3},
  fields: {flex: 1, gap: space.xs},
  row: {flexDirection: 'row', gap: space.sm},
  field: {flex: 1, gap: space.xs},
});

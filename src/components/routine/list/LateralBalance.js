import isEqual from 'lodash/isEqual';
import {memo, useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import {SIDES} from '../../../constants/enumerations';
import {colours, radius, space} from '../../../constants/theme';
import {lateralMetres, movementName} from '../../../core/routines';
import {useRoutine} from '../../../hooks/useRoutine';
import {useTranslation} from '../../../hooks/useTranslation';
import {AppText} from '../../AppText';
import {Card} from '../../Card';

/** Each lateral movement's metres, as bars that grow left and right from the middle. */
const Bars = memo(({totals}) => {
  const {t} = useTranslation();
  const mostM = Math.max(...totals.flatMap(each => [each.leftM, each.rightM]));
  const metres = value => t('common.metres', {value: Math.round(value)});

  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <AppText variant="label">{t('routine.sides.left')}</AppText>
        <AppText
          variant="strong"
          role="heading"
          aria-level={2}
          style={styles.name}>
          {t('focuses.lateral')}
        </AppText>
        <AppText variant="label">{t('routine.sides.right')}</AppText>
      </View>
      {totals.map(total => {
        const movement = movementName(total.key, null, t);
        const [left, right] = [total.leftM, total.rightM].map(metres);
        return (
          <View
            key={total.key}
            accessible
            role="img"
            aria-label={t('routine.lateralMetres', {movement, left, right})}
            style={styles.movement}>
            <View style={styles.line}>
              <AppText variant="control">{left}</AppText>
              <AppText variant="caption" tone="muted" style={styles.name}>
                {movement}
              </AppText>
              <AppText variant="control">{right}</AppText>
            </View>
            <View style={styles.bars}>
              {SIDES.map(side => (
                <View key={side} style={[styles.track, styles[side]]}>
                  <View
                    style={[
                      styles.bar,
                      {width: `${(100 * total[`${side}M`]) / mostM}%`},
                    ]}
                  />
                </View>
              ))}
            </View>
          </View>
        );
      })}
    </Card>
  );
}, isEqual);

export const LateralBalance = () => {
  // It lies below the last step, so an edit need not wait for it.
  const routine = useDeferredValue(useRoutine());
  const totals = lateralMetres(routine, routine.ride);
  return totals.length ? <Bars totals={totals} /> : null;
};

const styles = StyleSheet.create({
  card: {gap: space.md, marginVertical: space.sm},
  movement: {gap: space.xs},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  name: {flex: 1, textAlign: 'center'},
  bars: {flexDirection: 'row', gap: 3},
  track: {flex: 1, borderRadius: radius.pill, backgroundColor: colours.control},
  left: {alignItems: 'flex-end'},
  right: {alignItems: 'flex-start'},
  bar: {height: 6, borderRadius: radius.pill, backgroundColor: colours.accent},
});

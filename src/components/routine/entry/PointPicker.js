import isMatch from 'lodash/isMatch';
import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../constants/theme';
import {
  POINT_KINDS,
  kindOfPoint,
  offeredPoints,
  placeOf,
  slotsOf,
  withPoint,
} from '../../../core/routines';
import {useRoutine} from '../../../hooks/useRoutine';
import {useSettling} from '../../../hooks/useSettling';
import {useTranslation} from '../../../hooks/useTranslation';
import {Notice} from '../../Notice';
import {RoutineArena} from '../RoutineArena';
import {KindTabs} from './KindTabs';
import {PointSlots} from './PointSlots';
import {PointTargets} from './PointTargets';

/** The arena as a keyboard: one slot of the step, and one kind of point, at a time. */
export const PointPicker = ({
  entry: {step, index, actions},
  arenaProps,
  isTall,
}) => {
  const {t} = useTranslation();
  const {ride} = useRoutine();
  const place = placeOf(ride, index);
  const slots = slotsOf(step);
  const lastSlot = slots[slots.length - 1];

  // It opens on the kind of the present point, or the first with any to offer.
  const opening = (slot, shown = step) => ({
    slot,
    kind:
      kindOfPoint(shown[slot], place.arena) ??
      POINT_KINDS.find(
        kind => offeredPoints(shown, slot, kind, place).length,
      ) ??
      POINT_KINDS[0],
  });
  const [{slot, kind}, setPicking] = useState(() => opening(lastSlot));
  const showKind = useCallback(
    value => setPicking(picking => ({...picking, kind: value})),
    [],
  );
  // Every point is tried in turn, and a change to the step seldom alters the outcome.
  const [now, settled] = useSettling({step, slot, kind, ...place});
  const asked = isMatch(settled, {slot, kind, arena: place.arena})
    ? settled
    : now;
  const points = useMemo(
    () => offeredPoints(asked.step, asked.slot, asked.kind, asked),
    [asked],
  );

  const pick = name => {
    const changed = withPoint(step, slot, name, place);
    actions.change(changed);
    if (slot !== lastSlot && (slot === 'from' || !changed.to)) {
      setPicking(opening(lastSlot, changed));
    }
  };

  return (
    <View style={!arenaProps.widthPx && styles.fill}>
      {points.length === 0 && (
        <Notice message={t('routine.noPoints')} style={styles.notice} />
      )}
      {/* A lone slot only names the point, so a small phone gives its room to the fields. */}
      {(isTall || slots.length > 1) && (
        <PointSlots
          step={step}
          slots={slots}
          active={slot}
          onChoose={chosen => setPicking(opening(chosen))}
          onClearVia={() => {
            actions.change({...step, via: null});
            setPicking(opening(lastSlot));
          }}
        />
      )}
      <RoutineArena
        {...arenaProps}
        renderTargets={layout => (
          <PointTargets
            layout={layout}
            kind={kind}
            points={points}
            step={step}
            slot={slot}
            onPick={pick}
          />
        )}
      />
      <KindTabs value={kind} onChange={showKind} />
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  notice: {marginHorizontal: space.lg, marginTop: space.sm},
});

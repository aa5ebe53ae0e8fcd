import {useMemo} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {fitArena} from '../../core/drawing';
import {
  PICKER_INSET_PX,
  describeStep,
  fitPicker,
  lyingHeightPx,
} from '../../core/routines';
import {useArenaLayers} from '../../hooks/useArenaLayers';
import {useRoutine} from '../../hooks/useRoutine';
import {useSize} from '../../hooks/useSize';
import {useTranslation} from '../../hooks/useTranslation';
import {formatArena} from '../../i18n/formats';
import {Drawing} from '../arena';

const HORSE_PX = 34;
const LOOKS = {
  plain: {marginPx: 26, insetPx: 0, leastPx: 140, heightShare: 0.22},
  picker: {
    marginPx: 39,
    insetPx: PICKER_INSET_PX,
    leastPx: 172,
    heightShare: 0.26,
  },
};

/**
 * The arena with the step at `index`. Given `widthPx` it lies across that width,
 * no taller than `roomPx`; otherwise it fills its parent.
 * `renderTargets(layout)` makes it a picker.
 */
export const RoutineArena = ({
  widthPx,
  roomPx,
  index,
  ridesOn,
  renderTargets,
}) => {
  const {t} = useTranslation();
  const {steps, ride, arena} = useRoutine();
  const [measured, onLayout] = useSize();
  const isPicker = Boolean(renderTargets);
  const {marginPx, insetPx, leastPx, heightShare} =
    LOOKS[isPicker ? 'picker' : 'plain'];
  const display = useWindowDimensions();
  const tallestPx = Math.max(roomPx ?? display.height * heightShare, leastPx);
  const lyingPx =
    widthPx && Math.min(lyingHeightPx(arena, widthPx, marginPx), tallestPx);

  const layout = useMemo(() => {
    const size = widthPx ? {widthPx, heightPx: lyingPx} : measured;
    if (!size) {
      return null;
    }
    const seenFrom = size.heightPx > size.widthPx ? 'A' : 'side';
    const box = {...size, arena, seenFrom};
    return isPicker ? fitPicker(box) : fitArena({...box, horsePx: HORSE_PX});
  }, [arena, isPicker, lyingPx, measured, widthPx]);

  const layers = useArenaLayers({layout, index, ridesOn, isPicker});

  const words =
    steps[index] &&
    !ridesOn &&
    describeStep(steps[index], ride.steps[index], t);
  const label = t(words ? 'routine.arenaShowing' : 'routine.arenaPicture', {
    arena: formatArena(arena),
    movement: words?.titleOnRein,
    where: words?.where,
  });

  return (
    <View
      // A browser measures only the views that had `onLayout` when they were mounted.
      key={widthPx ? 'lying' : 'filling'}
      style={widthPx ? {height: lyingPx} : styles.fill}
      onLayout={widthPx ? undefined : onLayout}>
      {layout && (
        <>
          <Drawing
            layers={layers}
            widthPx={layout.widthPx}
            heightPx={layout.heightPx}
            label={label}
            style={[styles.drawing, {left: insetPx, top: insetPx}]}
          />
          {renderTargets?.(layout)}
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  drawing: {position: 'absolute'},
});

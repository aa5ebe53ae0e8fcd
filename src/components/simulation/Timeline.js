import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDerivedValue} from 'react-native-reanimated';
import {TOUCH_PX, radius, stageColours} from '../../constants/theme';
import {GAITS} from '../../constants/enumerations';
import {timelineMarks} from '../../core/playback';
import {Drawing} from '../arena';
import {MovingView} from './MovingView';

const THUMB_PX = 20;
const TRACK_PX = 10;
const MIDDLE_PX = TOUCH_PX / 2;

const bars = (blocks, top, height, fill) => ({
  type: 'path',
  d: blocks
    .map(
      ({x, width}) =>
        `M${x + THUMB_PX / 2} ${top}h${width}v${height}h${-width}Z`,
    )
    .join(''),
  fill,
});

export const Timeline = memo(({routine, ride, sec, widthPx, hidesAhead}) => {
  const trackPx = widthPx - THUMB_PX;
  const shapes = useMemo(() => {
    const {steps, sections, targetX} = timelineMarks(routine, ride, trackPx);
    const target = targetX === null ? [] : [{x: targetX - 1, width: 2}];
    return [
      ...GAITS.map(gait =>
        bars(
          steps.filter(step => step.gait === gait),
          MIDDLE_PX - TRACK_PX / 2,
          TRACK_PX,
          stageColours.gait[gait],
        ),
      ),
      bars(sections, MIDDLE_PX - 13, 3, stageColours.accentInk),
      bars(target, MIDDLE_PX - 15, 30, stageColours.warning),
    ];
  }, [routine, ride, trackPx]);
  const {totalSec} = ride;
  const drawing = useDerivedValue(() => {
    const x = Math.round((sec.value / totalSec) * trackPx * 2) / 2;
    return {places: {thumb: {x: x + widthPx / 2, y: MIDDLE_PX}}};
  });
  return (
    <View testID="timeline" style={styles.clip}>
      <Drawing shapes={shapes} widthPx={widthPx} heightPx={TOUCH_PX} />
      <MovingView
        drawing={drawing}
        name="thumb"
        widthPx={widthPx}
        heightPx={THUMB_PX}>
        <View style={[styles.ahead, hidesAhead && styles.hidden]} />
        <View style={styles.thumb} />
      </MovingView>
    </View>
  );
});

const styles = StyleSheet.create({
  clip: {position: 'absolute', overflow: 'hidden'},
  ahead: {
    position: 'absolute',
    left: THUMB_PX / 2,
    right: 0,
    top: (THUMB_PX - TRACK_PX) / 2,
    height: TRACK_PX,
    opacity: 0.55,
    backgroundColor: stageColours.card,
  },
  hidden: {opacity: 1, backgroundColor: stageColours.hairline},
  thumb: {
    width: THUMB_PX,
    height: THUMB_PX,
    borderRadius: radius.pill,
    backgroundColor: stageColours.ink,
  },
});

import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDerivedValue} from 'react-native-reanimated';
import {TOUCH_PX, radius, stageColours} from '../../constants/theme';
import {GAITS} from '../../constants/enumerations';
import {timelineMarks} from '../../core/playback';
import {Drawing} from '../arena';
import {MovingView} from './MovingView';

export const THUMB_PX = 20;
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
    return {
      places: {
        ahead: {x: x + trackPx / 2, y: TRACK_PX / 2},
        thumb: {x: x + THUMB_PX / 2, y: MIDDLE_PX},
      },
    };
  });
  return (
    <View testID="timeline" style={styles.layer}>
      <Drawing shapes={shapes} widthPx={widthPx} heightPx={TOUCH_PX} />
      <View style={styles.track}>
        <MovingView
          drawing={drawing}
          name="ahead"
          widthPx={trackPx}
          heightPx={TRACK_PX}
          style={hidesAhead ? styles.hidden : styles.dimmed}
        />
      </View>
      <MovingView
        drawing={drawing}
        name="thumb"
        widthPx={THUMB_PX}
        heightPx={THUMB_PX}
        style={styles.thumb}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  layer: {position: 'absolute'},
  track: {
    position: 'absolute',
    left: THUMB_PX / 2,
    right: THUMB_PX / 2,
    top: MIDDLE_PX - TRACK_PX / 2,
    height: TRACK_PX,
    overflow: 'hidden',
  },
  dimmed: {opacity: 0.55, backgroundColor: stageColours.card},
  hidden: {backgroundColor: stageColours.hairline},
  thumb: {borderRadius: radius.pill, backgroundColor: stageColours.ink},
});

import {StyleSheet, View} from 'react-native';
import {radius, space, stageColours} from '../../constants/theme';
import {useLoopSec} from '../../hooks/useLoopSec';
import {SmallFigures} from '../simulation';
import {LoopingHorse} from './LoopingHorse';

const FIGURES_PX = 44;
// A horse at its widest, with the wall beside it.
const ACROSS_M = 2.75;
const ALONG_M = 3.7;
// A slanting horse reaches further with its head than with its tail.
const NOSE_ROOM = 0.16;

/** One of two horses side by side, over its measures. */
export const HalfStage = ({demonstration, phase, size, label, testID}) => {
  const sec = useLoopSec(demonstration, phase);
  const {widthPx} = size;
  const heightPx = size.heightPx - FIGURES_PX;
  return (
    <View testID={testID} style={styles.half}>
      <LoopingHorse
        {...{demonstration, sec, label}}
        size={{widthPx, heightPx}}
        shiftM={
          (demonstration.pose.hips.x - demonstration.pose.shoulders.x) *
          NOSE_ROOM
        }
        alongM={Math.max(ALONG_M, (ACROSS_M * heightPx) / widthPx)}
      />
      <View style={[styles.figures, {width: widthPx}]}>
        <SmallFigures measures={demonstration.measures} style={styles.figure} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  half: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: stageColours.control,
  },
  figures: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    alignItems: 'center',
    gap: space.xs,
    minHeight: FIGURES_PX,
    paddingHorizontal: space.xs,
  },
  figure: {flexShrink: 1, alignItems: 'center'},
});

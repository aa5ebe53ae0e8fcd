import {memo, useMemo} from 'react';
import {StyleSheet} from 'react-native';

import {palettes} from '../../constants/stageTheme';
import {ghostPoses, horseShape} from '../../core/drawing';
import {useSampled} from '../../hooks/useSampled';
import {Drawing} from '../arena';

const GHOST_EVERY_HORSE_M = 2.6;

/** Pale horses left along the lateral work of this movement and the one before. */
export const Ghosts = memo(({ride, sec, stepIndex, layout}) => {
  const {ghostsSec, shapes} = useMemo(() => {
    const {projection, enlarge} = layout;
    const poses = [stepIndex - 1, stepIndex]
      .filter(index => index >= 0)
      .flatMap(index => ghostPoses(ride, index, GHOST_EVERY_HORSE_M * enlarge));
    return {
      ghostsSec: poses.map(pose => pose.sec),
      shapes: poses.map(pose =>
        horseShape(pose, {
          projection,
          enlarge,
          palette: palettes.stage,
          detail: 'plain',
          opacity: pose.stepIndex === stepIndex ? 0.5 : 0.26,
        }),
      ),
    };
  }, [ride, stepIndex, layout]);
  const passed = useSampled(() => {
    'worklet';
    return ghostsSec.filter(ghostSec => ghostSec <= sec.value).length;
  });
  const shown = useMemo(() => shapes.slice(0, passed), [shapes, passed]);
  return (
    passed > 0 && (
      <Drawing
        shapes={shown}
        widthPx={layout.widthPx}
        heightPx={layout.heightPx}
        style={StyleSheet.absoluteFill}
      />
    )
  );
});

import {memo, useMemo} from 'react';
import {StyleSheet} from 'react-native';

import {palettes} from '../../constants/stageTheme';
import {ghostPoses, horseShape} from '../../core/drawing';
import {useSampled} from '../../hooks/useSampled';
import {Drawing} from '../arena';

const GHOST_EVERY_HORSE_M = 2.6;
const TRAILS = [
  {stepsBack: 1, opacity: 0.26},
  {stepsBack: 0, opacity: 0.5},
];

/** Pale horses left along the lateral work of this movement and the one before. */
export const Ghosts = memo(({ride, sec, stepIndex, layout}) => {
  const {ghostsSec, ghosts} = useMemo(() => {
    const {projection, enlarge} = layout;
    const poses = TRAILS.map(({stepsBack}) => stepIndex - stepsBack)
      .filter(index => index >= 0)
      .flatMap(index => ghostPoses(ride, index, GHOST_EVERY_HORSE_M * enlarge));
    return {
      ghostsSec: poses.map(pose => pose.sec),
      ghosts: poses.map(pose => ({
        stepsBack: stepIndex - pose.stepIndex,
        shape: horseShape(pose, {
          projection,
          enlarge,
          palette: palettes.stage,
          detail: 'plain',
        }),
      })),
    };
  }, [ride, stepIndex, layout]);
  const passed = useSampled(() => {
    'worklet';
    return ghostsSec.filter(ghostSec => ghostSec <= sec.value).length;
  });
  // A trail fades as one: Android gives each faded group a bitmap as large as the arena.
  const shown = useMemo(
    () =>
      TRAILS.map(({stepsBack, opacity}) => ({
        type: 'group',
        opacity,
        shapes: ghosts
          .slice(0, passed)
          .filter(ghost => ghost.stepsBack === stepsBack)
          .map(({shape}) => shape),
      })),
    [ghosts, passed],
  );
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

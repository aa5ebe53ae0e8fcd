import {memo, useMemo} from 'react';
import {useDerivedValue} from 'react-native-reanimated';

import {palettes} from '../../constants/stageTheme';
import {HEAD_ON_BOX_MM, drawHeadOn, headOnLayers} from '../../core/drawing';
import {poseAt} from '../../core/dressage';
import {readerOf} from '../../core/playback';
import {useCoarseSec} from '../../hooks/useCoarseSec';
import {MovingLayers} from './MovingLayers';

const palette = palettes.stage;
const REDRAWS_PER_SEC = 30;
const SIDEWAYS = ['half-pass', 'leg-yield'];
const INSIDE_LEGS_CROSS = ['shoulder-fore', 'shoulder-in', 'leg-yield'];

/** The four legs as a judge sees them coming. `side` is the side of the bend. */
export const HeadOn = memo(({ride, sec, lateralKey, side, gait, widthPx}) => {
  const facingHorse = SIDEWAYS.includes(lateralKey);
  const drawnSec = useCoarseSec(sec, REDRAWS_PER_SEC, 0.5);
  const readRide = readerOf(ride);
  const drawing = useDerivedValue(() => ({
    paths: drawHeadOn(poseAt(readRide(), drawnSec.value), facingHorse),
  }));
  const leftCrosses =
    INSIDE_LEGS_CROSS.includes(lateralKey) === (side === 'left');
  const layers = useMemo(
    () => headOnLayers({coat: palette.gait[gait], palette, leftCrosses}),
    [gait, leftCrosses],
  );
  return (
    <MovingLayers
      drawing={drawing}
      layers={layers}
      boxMm={HEAD_ON_BOX_MM}
      pxPerMm={widthPx / HEAD_ON_BOX_MM.width}
    />
  );
});

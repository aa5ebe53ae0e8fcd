import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnimatedStyle, useDerivedValue} from 'react-native-reanimated';

import {palettes} from '../../constants/stageTheme';
import {
  HORSE_BOX_MM,
  MM_PER_M,
  drawHorse,
  horseLayers,
} from '../../core/drawing';
import {poseAt} from '../../core/dressage';
import {readerOf, saluteAt} from '../../core/playback';
import {useCoarseSec} from '../../hooks/useCoarseSec';
import {useSampled} from '../../hooks/useSampled';
import {MovingLayers} from './MovingLayers';
import {MovingView} from './MovingView';

const palette = palettes.stage;
// The horse travels, and its hooves are placed, on every frame. Its outline changes far less.
const BODY_REDRAWS_PER_SEC = 30;
const NO_SALUTES = [];

/** The horse of a scene from `core/playback`, in the colour of its gait. */
export const MovingHorse = memo(
  ({ride, sec, scene, pxPerM, detail, salutes = NO_SALUTES, overlay}) => {
    const salute = useSampled(() => {
      'worklet';
      return saluteAt(salutes, sec.value);
    });
    const bodySec = useCoarseSec(sec, BODY_REDRAWS_PER_SEC);
    const readRide = readerOf(ride);
    const body = useDerivedValue(() =>
      drawHorse(poseAt(readRide(), bodySec.value), detail, salute),
    );
    const gait = useSampled(() => {
      'worklet';
      return scene.value.gait;
    });
    const layers = useMemo(
      () => horseLayers({coat: palette.gait[gait], palette, detail, salute}),
      [gait, detail, salute],
    );
    const fading = useAnimatedStyle(() => ({opacity: scene.value.opacity}));
    const pxPerMm = pxPerM / MM_PER_M;
    return (
      <MovingView
        drawing={scene}
        name="horse"
        widthPx={HORSE_BOX_MM.width * pxPerMm}
        heightPx={HORSE_BOX_MM.height * pxPerMm}
        style={fading}>
        <MovingLayers
          drawing={body}
          legs={scene}
          layers={layers}
          boxMm={HORSE_BOX_MM}
          pxPerMm={pxPerMm}
        />
        {/* Apart from the horse, or Android would repaint it at every frame. */}
        {overlay && (
          <View style={StyleSheet.absoluteFill}>
            <MovingLayers
              layers={[{shapes: overlay}]}
              boxMm={HORSE_BOX_MM}
              pxPerMm={pxPerMm}
            />
          </View>
        )}
      </MovingView>
    );
  },
);

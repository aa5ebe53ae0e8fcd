import {memo, useMemo} from 'react';
import {useAnimatedStyle} from 'react-native-reanimated';
import Svg from 'react-native-svg';

import {palettes} from '../../constants/stageTheme';
import {closeUpLineShapes, groundShapes, periodIn} from '../../core/drawing';
import {TILE_PX} from '../../core/playback';
import {useSampled} from '../../hooks/useSampled';
import {Shapes} from '../arena';
import {MovingGroup} from './MovingGroup';
import {MovingView} from './MovingView';
import {Prints} from './Prints';

const palette = palettes.stage;

/** A patch of arena little larger than the view, so that Android's bitmap of it stays small. */
export const CloseUpGround = memo(
  ({ride, sec, scene, camera, showsLine, repeatM}) => {
    const {layout} = camera;
    const {x: repeatX = 0, y: repeatY = 0} = repeatM ?? {};
    const stepIndex = useSampled(() => {
      'worklet';
      return scene.value.stepIndex;
    });
    const ground = useMemo(
      () =>
        groundShapes(layout, palette, {
          gridM: {x: periodIn(repeatX, 1), y: periodIn(repeatY, 1)},
          boardsPx: 5,
        }),
      [layout, repeatX, repeatY],
    );
    const lines = useMemo(
      () =>
        showsLine
          ? closeUpLineShapes(ride, stepIndex, {
              projection: layout.projection,
              palette,
              repeatM: Math.hypot(repeatX, repeatY),
            })
          : [],
      [showsLine, ride, stepIndex, layout, repeatX, repeatY],
    );
    const fading = useAnimatedStyle(() => ({opacity: scene.value.opacity}));
    const widthPx = camera.widthPx + TILE_PX;
    const heightPx = camera.heightPx + TILE_PX;
    return (
      <MovingView
        drawing={scene}
        name="patch"
        widthPx={widthPx}
        heightPx={heightPx}
        style={fading}>
        <Svg width={widthPx} height={heightPx}>
          <MovingGroup drawing={scene} name="ground">
            <Shapes shapes={ground} />
            <Shapes shapes={lines} />
            <Prints ride={ride} sec={sec} projection={layout.projection} />
          </MovingGroup>
        </Svg>
      </MovingView>
    );
  },
);

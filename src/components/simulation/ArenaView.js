import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDerivedValue} from 'react-native-reanimated';

import {palettes} from '../../constants/stageTheme';
import {arenaLayers, fitArena, linesAround} from '../../core/drawing';
import {arenaScene, readerOf} from '../../core/playback';
import {Drawing} from '../arena';
import {Ghosts} from './Ghosts';
import {MovingHorse} from './MovingHorse';

const HORSE_SHARE = 0.115;
const LEAST_HORSE_PX = 42;
const LARGE_PX = 700;

/** The whole arena. It is redrawn once a movement; only the horse above it moves. */
export const ArenaView = memo(
  ({
    routine,
    ride,
    sec,
    stepIndex,
    widthPx,
    heightPx,
    seenFrom,
    showsAhead,
  }) => {
    const layout = useMemo(
      () =>
        fitArena({
          arena: ride.arena,
          widthPx,
          heightPx,
          seenFrom,
          letterPx: heightPx > LARGE_PX ? 16 : 13,
          horsePx: Math.max(
            Math.min(heightPx, 2 * widthPx) * HORSE_SHARE,
            LEAST_HORSE_PX,
          ),
        }),
      [ride.arena, widthPx, heightPx, seenFrom],
    );
    const {projection, enlarge} = layout;
    const {from, via, to} = routine.steps[stepIndex];
    const layers = arenaLayers({
      layout,
      palette: palettes.stage,
      lines: linesAround(ride, stepIndex, showsAhead),
      activePoints: [from, via, to],
    });
    const readRide = readerOf(ride);
    const scene = useDerivedValue(() =>
      arenaScene(readRide(), sec.value, projection),
    );
    return (
      <View
        testID="arena-view"
        style={[styles.view, {width: widthPx, height: heightPx}]}>
        <Drawing layers={layers} widthPx={widthPx} heightPx={heightPx} />
        <Ghosts ride={ride} sec={sec} stepIndex={stepIndex} layout={layout} />
        <MovingHorse
          ride={ride}
          sec={sec}
          scene={scene}
          pxPerM={projection.pxPerM * enlarge}
          detail="plain"
        />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  view: {overflow: 'hidden'},
});

import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDerivedValue, useReducedMotion} from 'react-native-reanimated';

import {palettes} from '../../constants/stageTheme';
import {closeUpCamera, closeUpScene, readerOf} from '../../core/playback';
import {CloseUpGround} from './CloseUpGround';
import {LetterBadge} from './LetterBadge';
import {MovingHorse} from './MovingHorse';

/**
 * Follows the horse of `ride` at the shared time `sec`, clear of the `covered` margins.
 * `overlay` is shapes in the horse's frame: millimetres from the saddle, the nose up.
 * For a clock that loops, `repeatM` is the {x, y} travelled in one loop: the ground's patterns
 * then repeat over that distance, which hides the jump back.
 */
export const CloseUp = memo(
  ({
    ride,
    sec,
    widthPx,
    heightPx,
    pxPerM,
    covered,
    seenFrom = 'A',
    showsLine = true,
    showsLetter = true,
    repeatM,
    salutes,
    overlay,
  }) => {
    const steady = useReducedMotion();
    const {arena} = ride;
    const camera = useMemo(
      () =>
        closeUpCamera({
          arena,
          widthPx,
          heightPx,
          pxPerM,
          covered,
          seenFrom,
          steady,
        }),
      [arena, widthPx, heightPx, pxPerM, covered, seenFrom, steady],
    );
    const readRide = readerOf(ride);
    const scene = useDerivedValue(() =>
      closeUpScene(readRide(), sec.value, camera),
    );
    return (
      <View
        aria-hidden
        style={[styles.view, {width: widthPx, height: heightPx}]}>
        <CloseUpGround
          ride={ride}
          sec={sec}
          scene={scene}
          camera={camera}
          showsLine={showsLine}
          repeatM={repeatM}
        />
        {showsLetter && <LetterBadge scene={scene} />}
        <MovingHorse
          ride={ride}
          sec={sec}
          scene={scene}
          pxPerM={camera.layout.projection.pxPerM}
          salutes={salutes}
          detail="hooves"
          overlay={overlay}
        />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  view: {overflow: 'hidden', backgroundColor: palettes.stage.surround},
});

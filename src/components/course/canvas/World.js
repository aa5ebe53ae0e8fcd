import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {movingLayerStyle} from '../../../services/canvasHost';
import {BackdropLayer} from './BackdropLayer';
import {HeldLine} from './HeldLine';
import {HeldObstacle} from './HeldObstacle';
import {PlanLayer} from './PlanLayer';
import {Stroke} from './Stroke';
import {WORLD_PX_PER_M} from './worldScale';

/** The canvas's layers from the ground up, moved as one by the live camera. */
export const World = ({course, camera, tools, carried}) => {
  const {live, rested, zoomedIn} = camera;
  const {preview} = tools;
  const obstacle = carried ?? tools.obstacle;
  const line = tools.pen ?? tools.line;

  const seen = useAnimatedStyle(() => ({
    transform: [
      {scale: live.value.pxPerM / WORLD_PX_PER_M},
      {translateX: -live.value.x * WORLD_PX_PER_M},
      {translateY: live.value.y * WORLD_PX_PER_M},
    ],
  }));

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.world, movingLayerStyle, seen]}>
      {zoomedIn && (
        <BackdropLayer
          course={course}
          widthPx={rested.widthPx}
          heightPx={rested.heightPx}
        />
      )}
      <PlanLayer
        course={course}
        camera={rested}
        zoomedIn={zoomedIn}
        heldId={(obstacle ?? line)?.id}
      />
      {!obstacle && line?.points.length > 0 && (
        <HeldLine {...{line, course, preview}} camera={rested} />
      )}
      {obstacle && (
        <HeldObstacle
          key={obstacle.id}
          {...{obstacle, course, preview}}
          camera={rested}
          withHandle={!carried}
        />
      )}
      <Stroke camera={rested} preview={preview} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  world: {pointerEvents: 'none'},
});

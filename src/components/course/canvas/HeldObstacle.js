import {memo, useLayoutEffect} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {
  heldLabelDrawing,
  heldObstacleDrawing,
} from '../../../core/course/drawing/held';
import {handleSpot} from '../../../core/course/grips';
import {heldLabelSpots} from '../../../core/course/labels';
import {Pinned} from './Pinned';

const MIDDLE = {x: 0, y: 0};

const poseOf = ({x, y, rotationDeg}) => ({x, y, rotationDeg});

/** The selected obstacle. It is drawn once, and a drag only changes its transform. */
export const HeldObstacle = memo(
  ({obstacle, course, camera, preview, withHandle}) => {
    const {pxPerM} = camera;
    const pose = useSharedValue(poseOf(obstacle));

    useLayoutEffect(() => {
      const follow = shown =>
        pose.set(
          poseOf(
            shown?.obstacle?.id === obstacle.id ? shown.obstacle : obstacle,
          ),
        );
      follow(preview.getState());
      return preview.subscribe(follow);
    }, [obstacle, pose, preview]);

    const handleY = withHandle ? handleSpot(obstacle, camera).y : 0;
    return (
      <>
        <Pinned
          pose={pose}
          spot={MIDDLE}
          pxPerM={pxPerM}
          drawing={heldObstacleDrawing(obstacle.libraryKey, handleY, pxPerM)}
        />
        {heldLabelSpots(obstacle, course, camera).map((spot, index) => (
          <Pinned
            key={index}
            upright
            pose={pose}
            spot={spot}
            pxPerM={pxPerM}
            drawing={heldLabelDrawing(spot.text, pxPerM)}
          />
        ))}
      </>
    );
  },
);

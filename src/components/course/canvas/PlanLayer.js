import {memo, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {colours} from '../../../constants/theme';
import {kindOf} from '../../../core/course';
import {
  isInView,
  projectionOf,
  sightOf,
  widened,
} from '../../../core/course/camera';
import {placeCaptions} from '../../../core/course/captions';
import {groundShapes} from '../../../core/course/drawing/ground';
import {captionShapes, lineShapes} from '../../../core/course/drawing/lines';
import {
  obstacleLabelShapes,
  obstacleShapes,
} from '../../../core/course/drawing/obstacles';
import {placeLabels} from '../../../core/course/labels';
import {useTranslation} from '../../../hooks/useTranslation';
import {Shapes} from '../../arena/Shapes';
import {Picture} from './Picture';

// Drawn beyond the window, so that a short pan stays sharp.
const BLEED_PX = 80;
// How far an arrow or a number's leader can reach into view from outside it.
const MARK_REACH_PX = 120;

/** All that stands still, drawn sharp. `heldId` is left out, as it has a layer of its own. */
export const PlanLayer = memo(({course, camera, zoomedIn, heldId}) => {
  const {t} = useTranslation();
  const {arenaWidthM, arenaLengthM, entry} = course;
  const frame = useMemo(
    () => widened(camera, zoomedIn ? BLEED_PX : 0),
    [camera, zoomedIn],
  );

  const ground = useMemo(
    () =>
      groundShapes(
        {arenaWidthM, arenaLengthM, entry},
        projectionOf(frame),
        sightOf(camera),
      ),
    [arenaWidthM, arenaLengthM, entry, frame, camera],
  );

  const projection = projectionOf(frame);
  const obstacles = course.obstacles.filter(obstacle => {
    const {widthM, depthM} = kindOf(obstacle);
    const reachPx = ((widthM + depthM) / 2) * frame.pxPerM + MARK_REACH_PX;
    return obstacle.id !== heldId && isInView(frame, obstacle, reachPx);
  });
  const lines = course.lines
    .filter(line => line.id !== heldId)
    .flatMap(line => lineShapes(line, course, projection));
  const captions = useMemo(
    () => placeCaptions(course, projectionOf(frame), t),
    [course, frame, t],
  ).filter(({line}) => line.id !== heldId);
  const labels = placeLabels(course, projection).filter(
    label =>
      label.obstacleId !== heldId && isInView(frame, label, MARK_REACH_PX),
  );

  return (
    <Picture camera={frame} style={styles.opaque}>
      <Shapes shapes={ground} />
      <Shapes shapes={lines} />
      <Shapes shapes={captionShapes(captions, projection)} />
      <Shapes shapes={obstacleShapes(obstacles, projection)} />
      <Shapes shapes={obstacleLabelShapes(labels, projection)} />
    </Picture>
  );
});

const styles = StyleSheet.create({opaque: {backgroundColor: colours.ground}});

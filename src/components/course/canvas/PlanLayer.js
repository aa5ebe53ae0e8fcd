import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {colours} from '../../../constants/theme';
import {kindOf, lineCaption} from '../../../core/course';
import {
  isInView,
  projectionOf,
  sightOf,
  widened,
} from '../../../core/course/camera';
import {groundShapes} from '../../../core/course/drawing/ground';
import {lineShapes} from '../../../core/course/drawing/lines';
import {
  obstacleLabelShapes,
  obstacleShapes,
} from '../../../core/course/drawing/obstacles';
import {Shapes} from '../../arena/Shapes';
import {Picture} from './Picture';

// Drawn beyond the window, so that a short pan stays sharp.
const BLEED_PX = 80;
const LABEL_REACH_PX = 50;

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
    const reachPx = ((widthM + depthM) / 2) * frame.pxPerM + LABEL_REACH_PX;
    return obstacle.id !== heldId && isInView(frame, obstacle, reachPx);
  });
  const lines = course.lines
    .filter(line => line.id !== heldId)
    .flatMap(line =>
      lineShapes(line, course, projection, lineCaption(line, t)),
    );

  return (
    <Picture camera={frame} style={styles.opaque}>
      <Shapes shapes={ground} />
      <Shapes shapes={lines} />
      <Shapes shapes={obstacleShapes(obstacles, projection)} />
      <Shapes shapes={obstacleLabelShapes(obstacles, course, projection)} />
    </Picture>
  );
});

const styles = StyleSheet.create({opaque: {backgroundColor: colours.ground}});

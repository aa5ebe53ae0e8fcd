import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {useCourseCamera} from '../../hooks/useCourseCamera';
import {useCourseTools} from '../../hooks/useCourseTools';
import {useDocument, useDocumentActions} from '../../hooks/useDocument';
import {useObstaclePlacing} from '../../hooks/useObstaclePlacing';
import {CourseCanvas} from './CourseCanvas';
import {CourseDock} from './CourseDock';

// On a phone held sideways, tools beneath the canvas would leave it no height.
const LOW_WINDOW_PX = 500;

/** The open course's canvas and its panel of tools. */
export const CourseWorkspace = () => {
  const course = useDocument();
  const {edit} = useDocumentActions();
  const camera = useCourseCamera(course);
  const tools = useCourseTools(course, edit);
  const placing = useObstaclePlacing(course, camera, tools);
  const {width, height} = useWindowDimensions();
  const isBeside = height < LOW_WINDOW_PX && width > 1.5 * height;

  return (
    <View style={[styles.workspace, isBeside && styles.beside]}>
      <CourseCanvas {...{course, camera, tools}} carried={placing.carried} />
      <CourseDock {...{course, tools, placing, isBeside}} />
    </View>
  );
};

const styles = StyleSheet.create({
  workspace: {flex: 1},
  beside: {flexDirection: 'row'},
});

import {useCourseCamera} from '../../hooks/useCourseCamera';
import {useCourseTools} from '../../hooks/useCourseTools';
import {useDocument, useDocumentActions} from '../../hooks/useDocument';
import {useObstaclePlacing} from '../../hooks/useObstaclePlacing';
import {CourseCanvas} from './CourseCanvas';
import {CourseDock} from './CourseDock';

/** The open course's canvas, and the panel of tools beneath it. */
export const CourseWorkspace = () => {
  const course = useDocument();
  const {edit} = useDocumentActions();
  const camera = useCourseCamera(course);
  const tools = useCourseTools(course, edit);
  const placing = useObstaclePlacing(course, camera, tools);

  return (
    <>
      <CourseCanvas {...{course, camera, tools}} carried={placing.carried} />
      <CourseDock {...{course, tools, placing}} />
    </>
  );
};

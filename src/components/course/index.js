export {CourseDiagram} from './CourseDiagram';
export {CourseWorkspace} from './CourseWorkspace';

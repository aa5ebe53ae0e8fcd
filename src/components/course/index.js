export {CourseDiagram} from './CourseDiagram';

export {RoutineEditor} from './RoutineEditor';

export {FollowControls} from './FollowControls';
export {FollowedExercise} from './FollowedExercise';
export {LessonProgress} from './LessonProgress';
export {PlanEditor} from './PlanEditor';

export {Choice} from './Choice';
export {CompareTab} from './CompareTab';
export {ExercisesTab} from './ExercisesTab';
export {LearnTab} from './LearnTab';

export {LATERAL_EXERCISES, builtInRoutine} from './exercises';

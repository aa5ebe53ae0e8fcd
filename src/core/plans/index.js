export {totalMinutes, withExercise, withoutExercise} from './exercises';
export {TEMPLATES, findTemplates, planFromTemplate} from './templates';

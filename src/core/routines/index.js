export {describeProblem} from './problemWording';
export {describeStep, movementName, paceName, pointName} from './stepWording';

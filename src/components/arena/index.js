export {Drawing} from './Drawing';
export {Shapes} from './Shapes';

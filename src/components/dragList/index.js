export {DragList} from './DragList';
export {DragRow} from './DragRow';
export {RowHandle} from './RowHandle';

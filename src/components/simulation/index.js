export {CannotPlay} from './CannotPlay';
export {CloseUp} from './CloseUp';
export {HeadOn} from './HeadOn';
export {HoofLegend} from './HoofLegend';
export {Player} from './Player';
export {SmallFigures} from './SmallFigures';

export {numberedName, safeName} from './fileNames';
export {layOutSheet} from './layOutSheet';
export {pageSvg, sheetHtml} from './markup';
export {ORIENTATIONS, PAPERS} from './pages';
export {linkedDesigns} from './planSheet';

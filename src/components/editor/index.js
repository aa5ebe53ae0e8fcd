export {DetailsSheet} from './DetailsSheet';
export {DocumentGate} from './DocumentGate';
export {EditorBar} from './EditorBar';
export {TitleInput} from './TitleInput';

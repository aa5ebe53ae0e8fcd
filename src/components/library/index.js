export {CreateChoices} from './CreateChoices';
export {LibraryBrowser} from './LibraryBrowser';
export {NewButton} from './NewButton';
export {OpenFileButton} from './OpenFileButton';
export {describeRow} from './describeRow';
export {KIND_ICONS} from './kindIcons';

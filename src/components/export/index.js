export {BackupButton} from './BackupButton';
export {ExportOptions} from './ExportOptions';
export {FilePreview} from './FilePreview';
export {PageCamera} from './PageCamera';
export {PagePreview} from './PagePreview';

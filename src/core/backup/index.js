export {entryOf, writeDesignFiles} from './designFiles';

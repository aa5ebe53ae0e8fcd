export {Refusal} from './Refusal';
export {
  arrivalsFrom,
  checkFileSize,
  parseEntry,
  readDesignFile,
} from './designFile';
export {FORMAT_NAME, FORMAT_VERSION, checkVersion} from './format';
export {SETTINGS_ID, parseItem, parseSettings} from './itemSchema';
export {keepLinks, linkedIdsOf, targetsFirst} from './links';
export {copyTitle, firstFreeTitle, newItem} from './newItems';
export {damagedRow, mergeRows, rowOf} from './rows';
export {
  OTHER_ARENA,
  createSearch,
  filterRows,
  foldText,
  matcherFor,
  searchTextOf,
} from './search';
export {coversRows, recycledIndexes, rowWindow} from './rowWindow';

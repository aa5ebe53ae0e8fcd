import isEqual from 'lodash/isEqual';
import {LIMITS} from '../../constants/limits';
import {Refusal} from './Refusal';
import {FORMAT_NAME, checkVersion} from './format';
import {parseItem} from './itemSchema';
import {mapLinks, targetsFirst} from './links';

// A design needs seven levels.
const MAX_DEPTH = 32;

export const checkFileSize = bytes => {
  if (bytes > LIMITS.designFileBytes) {
    throw new Refusal('tooLarge', {
      limit: LIMITS.designFileBytes / 1024 / 1024,
    });
  }
};

const isDeeperThan = (value, depth) =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 ||
    Object.values(value).some(inner => isDeeperThan(inner, depth - 1)));

const parseJson = text => {
  try {
    // Trimming also drops a byte-order mark.
    return JSON.parse(text.trim());
  } catch (error) {
    if (error instanceof RangeError) {
      throw new Refusal('tooDeep');
    }
    throw new Refusal(
      text.includes(FORMAT_NAME) ? 'cutShort' : 'notDesignFile',
    );
  }
};

/** The file's entries, still unchecked: pass each to `parseEntry`. */
export const readDesignFile = text => {
  const file = parseJson(text);
  if (isDeeperThan(file, MAX_DEPTH)) {
    throw new Refusal('tooDeep');
  }
  if (file?.format !== FORMAT_NAME) {
    throw new Refusal('notDesignFile');
  }
  checkVersion(file.version);
  if (!Array.isArray(file.items)) {
    throw new Refusal('noItems');
  }
  return file.items;
};

export const parseEntry = (entry, index) => {
  try {
    return parseItem(entry);
  } catch (error) {
    if (error instanceof Refusal) {
      error.details.itemNumber = index + 1;
      error.details.itemTitle =
        typeof entry?.title === 'string'
          ? entry.title.slice(0, LIMITS.titleChars)
          : '';
    }
    throw error;
  }
};

/**
 * The items to add to a library, which never overwrite: one identical to a saved
 * item is left out, and one that differs gets a new id, with links following it.
 * `saved` maps the library's ids to their items, at least for the ids in `items`.
 */
export const arrivalsFrom = (items, saved, newId) => {
  const known = new Map(saved);
  const idsInFile = new Set(items.map(({id}) => id));
  const copyIds = new Map();
  const linkFor = id =>
    copyIds.get(id) ?? (idsInFile.has(id) || saved.has(id) ? id : null);

  const arrivals = [];
  for (const entry of targetsFirst(items)) {
    let item = mapLinks(entry, linkFor);
    if (isEqual(known.get(item.id), item)) {
      continue;
    }
    if (known.has(item.id)) {
      item = {...item, id: newId()};
      copyIds.set(entry.id, item.id);
    }
    known.set(item.id, item);
    arrivals.push(item);
  }
  return arrivals;
};

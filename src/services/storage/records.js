import chunk from 'lodash/chunk';
import {
  FORMAT_VERSION,
  Refusal,
  SETTINGS_ID,
  checkVersion,
  parseItem,
  parseSettings,
} from '../../core/library';

// Older Android versions allow 999 keys a call.
const KEYS_PER_READ = 500;

export const ITEM_PREFIX = 'item:';

// Marks a deleted item in the same transaction as its index entry and links.
export const TOMBSTONE = 'deleted';

export const itemKey = id => ITEM_PREFIX + id;

export const isAbsent = raw => !raw || raw === TOMBSTONE;

export const readMany = async (storage, keys) => {
  const values = {};
  for (const some of chunk(keys, KEYS_PER_READ)) {
    Object.assign(values, await storage.getMany(some));
  }
  return values;
};

/** Damaged text reads as an empty object. */
export const parseStored = raw => {
  try {
    return {...JSON.parse(raw)};
  } catch {
    return {};
  }
};

export const parseRecord = value =>
  value?.id === SETTINGS_ID ? parseSettings(value) : parseItem(value);

export const encodeItem = (item, page) =>
  JSON.stringify({version: FORMAT_VERSION, page, item});

/** The stored item, or null if there is none. Throws a Refusal if it cannot be read. */
export const decodeItem = (id, raw) => {
  if (isAbsent(raw)) {
    return null;
  }
  const {version, item} = parseStored(raw);
  if (version) {
    checkVersion(version);
  }
  if (item?.id !== id) {
    throw new Refusal('damagedItem');
  }
  return parseRecord(item);
};

export const pageOf = raw => parseStored(raw).page;

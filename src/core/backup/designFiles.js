import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';
import {LIMITS} from '../../constants/limits';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  linkedIdsOf,
  targetsFirst,
} from '../library';

const OPENING = `{"format":"${FORMAT_NAME}","version":${FORMAT_VERSION},"items":[\n`;
const CLOSING = '\n]}\n';
const JOINT = ',\n';
const ENTRIES_PER_PIECE = 50;

/** An item as it is written. A large library is held in this form, which is far smaller than its objects. */
export const entryOf = item => {
  const json = JSON.stringify(item);
  return {
    id: item.id,
    kind: item.kind,
    linkedIds: linkedIdsOf(item),
    json,
    bytes: new globalThis.TextEncoder().encode(json).length + JOINT.length,
  };
};

const bytesOf = entries => sumBy(entries, 'bytes');

// Each plan after what it links to, then everything else on its own.
const bundlesOf = entries => {
  const byId = new Map(entries.map(entry => [entry.id, entry]));
  const bundled = new Set();
  const bundleOf = root => {
    if (bundled.has(root)) {
      return [];
    }
    const bundle = new Set([root]);
    for (const entry of bundle) {
      bundled.add(entry);
      entry.linkedIds
        .filter(id => byId.has(id))
        .forEach(id => bundle.add(byId.get(id)));
    }
    return [targetsFirst([...bundle])];
  };
  return targetsFirst(entries).reverse().flatMap(bundleOf);
};

// An item that plans in several parts link to is in each of them, so any part opens on
// its own. Only a plan whose links alone pass the limit runs on into the next part.
const splitIntoParts = (entries, roomBytes, partBytes) => {
  const parts = [new Set()];
  let usedBytes = 0;
  const makeRoom = (bytes, limitBytes) => {
    if (usedBytes && usedBytes + bytes > limitBytes) {
      parts.push(new Set());
      usedBytes = 0;
    }
  };
  const isMissing = entry => !parts.at(-1).has(entry);
  for (const bundle of bundlesOf(entries)) {
    makeRoom(bytesOf(bundle.filter(isMissing)), partBytes);
    for (const entry of bundle.filter(isMissing)) {
      makeRoom(entry.bytes, roomBytes);
      parts.at(-1).add(entry);
      usedBytes += entry.bytes;
    }
  }
  return parts.map(part => [...part]);
};

const piecesOf = entries => [
  OPENING,
  ...chunk(entries, ENTRIES_PER_PIECE).map(
    (some, index) =>
      (index ? JOINT : '') + some.map(({json}) => json).join(JOINT),
  ),
  CLOSING,
];

/**
 * One design file, or several parts if one would be too large to open. Each is a list
 * of pieces of text, since a phone cannot pass 50 MB to its file system in one call.
 */
export const writeDesignFiles = (entries, limits = LIMITS) => {
  const roomBytes = limits.designFileBytes - OPENING.length - CLOSING.length;
  const parts =
    bytesOf(entries) <= roomBytes
      ? [entries]
      : splitIntoParts(entries, roomBytes, limits.backupPartBytes);
  return parts.map(piecesOf);
};

import chunk from 'lodash/chunk';
import {v4 as uuid} from 'uuid';
import {
  Refusal,
  arrivalsFrom,
  checkFileSize,
  parseEntry,
  readDesignFile,
} from '../core/library';
import {tellOtherTabs} from '../services/otherTabs';
import {store} from '../services/storage';
import {allRows, loadItems, showInLibrary} from './libraryStore';

const ITEMS_PER_TURN = 200;
const CHECKING_SHARE = 0.3;

const letScreenDraw = () => new Promise(resolve => setTimeout(resolve));

const inTurns = async (entries, work, onProgress) => {
  let done = 0;
  for (const some of chunk(entries, ITEMS_PER_TURN)) {
    await work(some, done);
    done += some.length;
    onProgress(done / entries.length);
    await letScreenDraw();
  }
};

/** Checks the whole file before it writes anything. Gives `{arrivals, skipped}`. */
export const importItems = async (file, onProgress) => {
  checkFileSize(file.bytes);
  const entries = readDesignFile(await file.readText());

  const saved = new Map((await allRows()).map(({id}) => [id, null]));
  const items = [];
  const check = async (some, done) => {
    const checked = some.map((entry, index) => parseEntry(entry, done + index));
    items.push(...checked);
    // A damaged item equals nothing, so the file's version arrives beside it.
    const knownIds = checked.map(({id}) => id).filter(id => saved.has(id));
    (await loadItems(knownIds)).forEach((item, index) =>
      saved.set(knownIds[index], item),
    );
  };
  await inTurns(entries, check, share => onProgress(share * CHECKING_SHARE));

  const arrivals = arrivalsFrom(items, saved, uuid);
  const written = [];
  const write = async some => {
    await store.put(some);
    written.push(...some);
  };
  try {
    await inTurns(arrivals, write, share =>
      onProgress(CHECKING_SHARE + share * (1 - CHECKING_SHARE)),
    );
  } catch {
    throw new Refusal('noSpace');
  } finally {
    showInLibrary(written);
    tellOtherTabs({imported: true});
  }
  return {arrivals, skipped: items.length - arrivals.length};
};

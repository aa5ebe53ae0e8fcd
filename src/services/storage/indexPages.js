import {rowOf, searchTextOf} from '../../core/library';
import {RECENT_KEY, recentRowsAfter} from './recentRows';
import {parseStored} from './records';

// A save rewrites one page whatever the library's size, and a page of the
// longest possible texts stays under 1 MB.
const ITEMS_PER_PAGE = 40;
const OPEN_PAGE_KEY = 'open-page';

export const ROWS_PREFIX = 'rows:';
export const TEXTS_PREFIX = 'texts:';

/** Gathers changes to the index, to be written in one transaction with the items. */
export const editIndex = storage => {
  const pages = new Map();
  const changedRows = new Map();
  let openPage;

  const load = async page => {
    if (!pages.has(page)) {
      const keys = [ROWS_PREFIX + page, TEXTS_PREFIX + page];
      const stored = await storage.getMany(keys);
      const [rows, texts] = keys.map(
        key => new Map(Object.entries(parseStored(stored[key]))),
      );
      pages.set(page, {rows, texts});
    }
    return pages.get(page);
  };

  const pageWithRoom = async () => {
    openPage ??= Number(await storage.getItem(OPEN_PAGE_KEY)) || 0;
    while ((await load(openPage)).rows.size >= ITEMS_PER_PAGE) {
      openPage += 1;
    }
    return openPage;
  };

  return {
    /** An item keeps its page for life. Returns that page. */
    set: async (item, knownPage) => {
      const page = knownPage ?? (await pageWithRoom());
      const {rows, texts} = await load(page);
      rows.set(item.id, rowOf(item));
      texts.set(item.id, searchTextOf(item));
      changedRows.set(item.id, rows.get(item.id));
      return page;
    },
    drop: async (id, page) => {
      const {rows, texts} = await load(page);
      rows.delete(id);
      texts.delete(id);
      changedRows.set(id, null);
    },
    changes: async () => {
      const values =
        openPage === undefined ? {} : {[OPEN_PAGE_KEY]: String(openPage)};
      pages.forEach(({rows, texts}, page) => {
        values[ROWS_PREFIX + page] = JSON.stringify(Object.fromEntries(rows));
        values[TEXTS_PREFIX + page] = JSON.stringify(Object.fromEntries(texts));
      });
      if (changedRows.size) {
        values[RECENT_KEY] = await recentRowsAfter(storage, changedRows);
      }
      return values;
    },
  };
};

/** Calls `visit(id, entry, page)` for each entry of the stored pages given. */
export const visitEntries = (storedPages, visit) =>
  Object.entries(storedPages).forEach(([key, raw]) => {
    const page = Number(key.split(':')[1]);
    Object.entries(parseStored(raw)).forEach(([id, entry]) =>
      visit(id, entry, page),
    );
  });

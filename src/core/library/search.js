import deburr from 'lodash/deburr';
import minBy from 'lodash/minBy';
import QuickLRU from 'quick-lru';
import {ARENAS} from '../../constants/enumerations';

export const OTHER_ARENA = 'other';
const REMEMBERED_SEARCHES = 20;

/** Lower case without accents; phones type curly apostrophes where keyboards type straight ones. */
export const foldText = text =>
  deburr(text.normalize('NFD').toLowerCase()).replace(/[‘’]/g, "'");

const wordsOf = text => [...new Set(foldText(text).match(/\S+/g))];

/** Each word once: a query is matched word by word, and this halves what is scanned. */
export const searchTextOf = ({title = '', goal = '', description = ''}) =>
  wordsOf(`${title} ${goal} ${description}`).join(' ');

/** A test for folded text: it must hold every word of the query. */
export const matcherFor = query => {
  const words = wordsOf(query);
  return foldedText => words.every(word => foldedText.includes(word));
};

const arenaChoiceOf = ({arena}) =>
  !arena || ARENAS.includes(arena) ? arena : OTHER_ARENA;

export const filterRows = (rows, {kind, level, focus, arena}) =>
  kind || level || focus || arena
    ? rows.filter(
        row =>
          (!kind || row.kind === kind) &&
          (!level || row.level === level) &&
          (!focus || row.focus?.includes(focus)) &&
          (!arena || arenaChoiceOf(row) === arena),
      )
    : rows;

const searchRows = (rows, query, texts, limit) => {
  if (!query.trim()) {
    return rows.slice(0, limit);
  }
  const matches = matcherFor(query);
  const found = [];
  for (let index = 0; index < rows.length && found.length < limit; index++) {
    const row = rows[index];
    if (matches(texts.get(row.id) ?? searchTextOf(row))) {
      found.push(row);
    }
  }
  return found;
};

/**
 * `search(query, limit)` over fixed rows. `texts` maps ids to search text; a row not yet in it is
 * matched on its own words. Typing on only narrows a search, so each looks among what another found.
 */
export const createSearch = (rows, texts) => {
  const earlier = new QuickLRU({maxSize: REMEMBERED_SEARCHES});
  return (query, limit = Infinity) => {
    const folded = foldText(query);
    const wider = [...earlier.values()].filter(({matches}) => matches(folded));
    const among = minBy(wider, 'found.length')?.found ?? rows;
    const found = searchRows(among, query, texts, limit);
    if (found.length < limit) {
      earlier.set(query, {matches: matcherFor(query), found});
    }
    return found;
  };
};

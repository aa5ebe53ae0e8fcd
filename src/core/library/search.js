import deburr from 'lodash/deburr';
import {ARENAS} from '../../constants/enumerations';

export const OTHER_ARENA = 'other';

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

/** `texts` maps ids to search text; a row not yet in it is matched on its own words. */
export const searchRows = (rows, query, texts, limit = Infinity) => {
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

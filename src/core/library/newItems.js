import {LIMITS} from '../../constants/limits';
import {arenaSize} from '../dressage';
import {parseItem} from './itemSchema';

/** A blank item with the user's defaults. Each kind keeps only its own fields. */
export const newItem = ({kind, id, title, now, settings}) => {
  const {widthM, lengthM} = arenaSize(settings.defaultArena);
  return parseItem({
    id,
    kind,
    title,
    level: settings.defaultLevel,
    arena: settings.defaultArena,
    arenaWidthM: widthM,
    arenaLengthM: lengthM,
    createdAt: now,
    updatedAt: now,
  });
};

/** The first of `titleFor(1)`, `titleFor(2)`, ... that no row has. */
export const firstFreeTitle = (rows, titleFor) => {
  const taken = new Set(rows.map(({title}) => title));
  let number = 1;
  while (taken.has(titleFor(number))) {
    number += 1;
  }
  return titleFor(number);
};

/** `label(title)`, with the title cut between characters so that the whole fits. */
export const copyTitle = (title, label) => {
  const characters = [...title];
  while (label(characters.join('')).length > LIMITS.titleChars) {
    characters.pop();
  }
  return label(characters.join(''));
};

import uniq from 'lodash/uniq';
import {MOVEMENTS, movementOf} from '../dressage';
import {foldText, matcherFor} from '../library/search';

const RECENT_COUNT = 6;

// The rider's own movement stands with the halts rather than in a group of one.
const groupOf = ({group}) => (group === 'other' ? 'spot' : group);

export const MOVEMENT_GROUPS = uniq(MOVEMENTS.map(groupOf));

/** The movements last chosen, then those last ridden in these steps. */
export const recentMovements = (chosenKeys, steps) =>
  uniq([...chosenKeys, ...steps.map(step => step.movementKey).reverse()]).slice(
    0,
    RECENT_COUNT,
  );

const plain = text => foldText(text).replace(/-/g, ' ');

/**
 * The library as [{group, movements}]. A search looks through every group, and
 * knows a movement's other names and its English key too.
 */
export function movementSections({query, group, recentKeys}, t) {
  const isSearch = Boolean(query.trim());
  const matches = matcherFor(plain(query));
  const isFound = ({key, nameKey}) => {
    const text = plain(`${t(nameKey)} ${t(`otherNames.${key}`, '')} ${key}`);
    return matches(`${text} ${text.replace(/ /g, '')}`);
  };
  const groups = MOVEMENT_GROUPS.filter(
    each => isSearch || !group || each === group,
  ).map(each => ({
    group: each,
    movements: MOVEMENTS.filter(
      movement =>
        groupOf(movement) === each && (!isSearch || isFound(movement)),
    ),
  }));
  const recent = {group: 'recent', movements: recentKeys.map(movementOf)};
  return [...(isSearch || group ? [] : [recent]), ...groups].filter(
    ({movements}) => movements.length,
  );
}

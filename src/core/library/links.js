const BUILT_IN_PREFIX = 'builtin:';

const linksToSavedItem = ({linkedId}) =>
  Boolean(linkedId) && !linkedId.startsWith(BUILT_IN_PREFIX);

/** Ids of the saved items that a plan's exercises link to. */
export const linkedIdsOf = item =>
  (item.exercises ?? []).filter(linksToSavedItem).map(({linkedId}) => linkedId);

export const mapLinks = (item, linkFor) =>
  item.exercises?.some(linksToSavedItem)
    ? {
        ...item,
        exercises: item.exercises.map(exercise =>
          linksToSavedItem(exercise)
            ? {...exercise, linkedId: linkFor(exercise.linkedId)}
            : exercise,
        ),
      }
    : item;

export const keepLinks = (item, isKept) =>
  mapLinks(item, id => (isKept(id) ? id : null));

/** Plans last, so that a write cut short leaves no link without its target. */
export const targetsFirst = items => [
  ...items.filter(({kind}) => kind !== 'plan'),
  ...items.filter(({kind}) => kind === 'plan'),
];

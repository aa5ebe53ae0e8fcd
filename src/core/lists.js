export const moveEntry = (entries, fromIndex, toIndex) => {
  const moved = [...entries];
  moved.splice(toIndex, 0, ...moved.splice(fromIndex, 1));
  return moved;
};

export const replaceEntry = (entries, entry) =>
  entries.map(each => (each.id === entry.id ? entry : each));

export const removeEntry = (entries, id) =>
  entries.filter(each => each.id !== id);

/** Replaces the entry that has this id, or adds it at the end. */
export const putEntry = (entries, entry) =>
  entries.some(({id}) => id === entry.id)
    ? replaceEntry(entries, entry)
    : [...entries, entry];

/** Splits a list before each item for which `startsGroup` holds. */
export function splitBefore(items, startsGroup) {
  const groups = [];
  items.forEach((item, index) => {
    if (!index || startsGroup(item, items[index - 1])) {
      groups.push([]);
    }
    groups[groups.length - 1].push(item);
  });
  return groups;
}

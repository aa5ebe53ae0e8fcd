export const moveEntry = (entries, fromIndex, toIndex) => {
  const moved = [...entries];
  moved.splice(toIndex, 0, ...moved.splice(fromIndex, 1));
  return moved;
};

export const replaceEntry = (entries, entry) =>
  entries.map(each => (each.id === entry.id ? entry : each));

export const removeEntry = (entries, id) =>
  entries.filter(each => each.id !== id);

const DATABASE = 'equestrian-training-planner';

/** Everything the app has stored, by key, after first writing `changes` (null removes). */
export const storedValues = (page, changes = {}) =>
  page.evaluate(
    async ([name, entries]) => {
      const resultOf = request =>
        new Promise(
          resolve => (request.onsuccess = () => resolve(request.result)),
        );
      const database = await resultOf(indexedDB.open(name));
      const [tableName] = database.objectStoreNames;
      const transaction = database.transaction(tableName, 'readwrite');
      const table = transaction.objectStore(tableName);
      entries.forEach(([key, value]) =>
        value === null ? table.delete(key) : table.put(value, key),
      );
      const [keys, values] = await Promise.all([
        resultOf(table.getAllKeys()),
        resultOf(table.getAll()),
        new Promise(resolve => (transaction.oncomplete = resolve)),
      ]);
      database.close();
      return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
    },
    [DATABASE, Object.entries(changes)],
  );

/** Makes writes fail as they do on a full disk. Gives a function that frees the space. */
export const fillStorage = async page => {
  const realPut = await page.evaluateHandle(() => {
    const {put} = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
    return put;
  });
  return () =>
    realPut.evaluate(put => {
      IDBObjectStore.prototype.put = put;
    });
};

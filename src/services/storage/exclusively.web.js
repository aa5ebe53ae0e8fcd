// A lock of the browser's, because every open tab writes to the same index.
export const exclusively = job => navigator.locks.request('library', job);

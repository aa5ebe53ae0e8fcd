import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import uniqueId from 'lodash/uniqueId';
import pLimit from 'p-limit';
import {createStore} from '../createStore';

const WRITES = ['setItem', 'setMany', 'removeItem', 'removeMany', 'clear'];

/**
 * The real store on async-storage's own mock. `beforeWrite` may throw to fail a
 * write; `restart()` gives a new store on the same data.
 */
export const createDevice = () => {
  const storage = createAsyncStorage(uniqueId('device'));
  const guarded = {...storage};
  const device = {
    storage,
    beforeWrite: () => {},
    restart: () => createStore(guarded, pLimit(1)),
  };
  for (const name of WRITES) {
    guarded[name] = async (...args) => {
      device.beforeWrite(name, ...args);
      return storage[name](...args);
    };
  }
  return device;
};

export const storageIsFull = () => {
  throw new Error('Storage is full');
};

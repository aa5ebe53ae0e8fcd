import memoize from 'lodash/memoize';

/**
 * The one worklet that gives this ride. Other worklets capture it in the ride's place: the UI
 * thread rebuilds a captured object for each of them, but keeps a captured worklet.
 */
export const readerOf = memoize(ride => () => {
  'worklet';
  return ride;
});
readerOf.cache = new WeakMap();

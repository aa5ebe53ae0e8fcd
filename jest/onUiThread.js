// A phone runs a worklet on the UI thread, from its source text and a copy of what it
// captures. A browser does not, so only a test can tell what would crash there.
import {runInNewContext} from 'vm';

const copies = new Map();

/** Copies a value as the worklet runtime does, into a realm with no modules. */
export function onUiThread(value, path) {
  if (typeof value !== 'function') {
    if (value === undefined) {
      throw new Error(`${path} is captured before it is defined`);
    }
    return JSON.parse(JSON.stringify(value));
  }
  if (!value.__workletHash) {
    throw new Error(`${path} is not a worklet`);
  }
  if (!copies.has(value)) {
    const __closure = (value.__closure ?? []).map((each, index) =>
      onUiThread(each, `${path} > ${each?.name ?? index}`),
    );
    const compiled = runInNewContext(`(${value.__initData.code})`);
    copies.set(value, compiled.bind({__closure}));
  }
  return copies.get(value);
}

// A phone runs these functions on the UI thread, from their source text and a
// copy of what they capture. A browser does not, so only this test can tell.
import {runInNewContext} from 'vm';

import * as dressage from '..';
import {routineOf} from './routines';

const WORKLETS = [
  'poseAt',
  'stepIndexAt',
  'printsAt',
  'nextFootfallSec',
  'previousFootfallSec',
  'countAt',
  'lateralAt',
];

const copies = new Map();

/** Copies a value as the worklet runtime does, into a realm with no modules. */
function onUiThread(value, path) {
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
    const captured = Object.entries(value.__closure ?? {}).map(
      ([name, each]) => [
        name,
        onUiThread(each, `${path} > ${each?.name ?? name}`),
      ],
    );
    const __closure = Array.isArray(value.__closure)
      ? captured.map(([, each]) => each)
      : Object.fromEntries(captured);
    const compiled = runInNewContext(`(${value.__initData.code})`);
    copies.set(value, compiled.bind({__closure}));
  }
  return copies.get(value);
}

const ride = dressage.planRide(
  routineOf([
    'working-trot A X',
    'halt X X',
    'rein-back X X',
    'half-pass X M',
    'collected-canter M C H',
    'tempi-changes H X F',
    'pirouette X X',
    ['circle B B', {position: 'travers'}],
  ]),
);

it.each(WORKLETS)('%s and all that it calls run on the UI thread', name => {
  const copied = onUiThread(dressage[name], name);
  const copiedRide = onUiThread(ride, 'ride');
  for (let sec = 0; sec <= ride.totalSec; sec += 0.73) {
    expect(JSON.stringify(copied(copiedRide, sec, 2))).toBe(
      JSON.stringify(dressage[name](ride, sec, 2)),
    );
  }
});

it('would notice a function that is not a worklet', () => {
  const plain = () => 1;
  const caller = () => {
    'worklet';
    return plain();
  };
  expect(() => onUiThread(caller, 'caller')).toThrow('is not a worklet');
});

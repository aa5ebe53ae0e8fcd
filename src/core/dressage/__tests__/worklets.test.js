// A phone runs these functions on the UI thread, from their source text and a
// copy of what they capture. A browser does not, so only this test can tell.
import {onUiThread} from '../../../../jest/onUiThread';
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

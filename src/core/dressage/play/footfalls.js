import {HOOVES} from '../horse';
import {beatAt, beatBeside, footfallOf, landingSec} from './hooves';
import {runAt, withinRide} from './pose';

// Stepping stops just after a landing, so that the hoof is seen down.
const SETTLE_SEC = 0.001;
// Hooves that land closer together than this are one beat.
const SAME_BEAT_SEC = 0.04;

/** The footfalls of the last `backSec`, oldest first, since the last fade. */
export function printsAt(ride, askedSec, backSec) {
  'worklet';
  const sec = withinRide(ride, askedSec);
  const run = runAt(ride, sec);
  const sinceSec = Math.max(sec - backSec, run.startSec);
  const prints = [];
  for (let index = 0; index < HOOVES.length; index += 1) {
    const rows = run.hooves[HOOVES[index]];
    let at = beatAt(rows, sec);
    while (at && landingSec(rows, at) >= sinceSec) {
      prints.push(footfallOf(run, HOOVES[index], at));
      at = beatBeside(rows, at, -1);
    }
  }
  return prints.sort((a, b) => a.landedSec - b.landedSec);
}

/** The nearest landing after (+1) or before (-1) a time, within its run. */
function landingBeside(run, sec, way) {
  'worklet';
  let nearestSec = way > 0 ? run.endSec : run.startSec;
  for (let index = 0; index < HOOVES.length; index += 1) {
    const rows = run.hooves[HOOVES[index]];
    const latest = beatAt(rows, sec);
    const at = way > 0 ? beatBeside(rows, latest, 1) : latest;
    const landedSec = at ? landingSec(rows, at) : nearestSec;
    if (way * landedSec < way * nearestSec) {
      nearestSec = landedSec;
    }
  }
  return nearestSec;
}

/** The moment when the whole of the beat that lands then is down. */
function beatDownSec(ride, run, landedSec) {
  'worklet';
  const lastSec = landingBeside(run, landedSec + SAME_BEAT_SEC, -1);
  return withinRide(ride, Math.max(landedSec, lastSec) + SETTLE_SEC);
}

export function nextFootfallSec(ride, askedSec) {
  'worklet';
  const sec = withinRide(ride, askedSec) + SETTLE_SEC / 2;
  const run = runAt(ride, sec);
  return beatDownSec(ride, run, landingBeside(run, sec, 1));
}

export function previousFootfallSec(ride, askedSec) {
  'worklet';
  const sec = withinRide(ride, askedSec) - SAME_BEAT_SEC - 2 * SETTLE_SEC;
  const landedSec = landingBeside(runAt(ride, sec), sec, -1);
  return landedSec > 0 ? landedSec + SETTLE_SEC : 0;
}

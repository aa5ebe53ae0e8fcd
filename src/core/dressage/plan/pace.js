import {indexAt} from '../play/lookup';
import {MAX_CRUISE_MPS, speedLimitMps, steadied, turnsNear} from './steady';

// Half of a change of pace falls on each side of its letter.
const HALF_TRANSITION_SEC = 0.5;
const BRAKING_SEC = 1.2;
const MAX_CARRY_OVER_MPS = 0.9;

const RAMP_SHARES = [1, 0.7, 0.45];

const meanMps = span => (span.toM - span.fromM) / (span.endSec - span.startSec);

/** Near the slower pace, which could not otherwise keep to its own time. */
function meetingMps(before, after) {
  const [slow, fast] = [meanMps(before), meanMps(after)].sort((a, b) => a - b);
  return Math.min((2 * slow * fast) / (slow + fast), slow + MAX_CARRY_OVER_MPS);
}

/**
 * Keys of speed (see progressAt) that cover each span's distance in exactly
 * its time, easing from one span into the next and steadying for sharp `turns`.
 */
export function planPace(
  spans,
  fromStop,
  toStop,
  {turns = [], brakingSec = BRAKING_SEC},
) {
  const keys = [];
  let startMps = fromStop
    ? 0
    : Math.min(meanMps(spans[0]), speedLimitMps(turns, spans[0].fromM));
  spans.forEach((span, index) => {
    const {startSec, endSec, fromM, toM} = span;
    const next = spans[index + 1];
    const lastMps = toStop ? 0 : meanMps(span);
    const near = turnsNear(turns, span);
    const endMps = Math.min(
      next ? meetingMps(span, next) : lastMps,
      speedLimitMps(near, toM),
    );
    const seconds = endSec - startSec;
    const ramps = share => {
      const [inSec, outSec] = [startMps, endMps].map(
        speedMps =>
          share *
          Math.min(speedMps ? HALF_TRANSITION_SEC : brakingSec, seconds / 3),
      );
      const cruiseMps =
        (toM - fromM - (inSec * startMps + outSec * endMps) / 2) /
        (seconds - (inSec + outSec) / 2);
      return {inSec, outSec, cruiseMps};
    };
    // A short line between slow work is ridden briskly, not at a gallop.
    const {inSec, outSec, cruiseMps} =
      RAMP_SHARES.map(ramps).find(ramp => ramp.cruiseMps <= MAX_CRUISE_MPS) ??
      ramps(RAMP_SHARES[RAMP_SHARES.length - 1]);
    const own = [
      {
        startSec,
        startM: fromM,
        speedMps: startMps,
        gainMps2: (cruiseMps - startMps) / inSec,
      },
      {
        startSec: startSec + inSec,
        startM: fromM + (inSec * (startMps + cruiseMps)) / 2,
        speedMps: cruiseMps,
        gainMps2: 0,
      },
      {
        startSec: endSec - outSec,
        startM: toM - (outSec * (cruiseMps + endMps)) / 2,
        speedMps: cruiseMps,
        gainMps2: (endMps - cruiseMps) / outSec,
      },
    ];
    keys.push(...steadied(own, span, endMps, near));
    startMps = endMps;
  });
  const {endSec, toM} = spans[spans.length - 1];
  keys.push({startSec: endSec, startM: toM, speedMps: startMps, gainMps2: 0});
  return keys;
}

/** When the horse reaches a distance along the line. */
export function secAtM(pace, atM) {
  const key = pace[indexAt(pace, 'startM', atM)];
  const moreM = atM - key.startM;
  const thereMps = Math.sqrt(
    Math.max(0, key.speedMps ** 2 + 2 * key.gainMps2 * moreM),
  );
  const sumMps = key.speedMps + thereMps;
  return key.startSec + (sumMps > 0 ? (2 * moreM) / sumMps : 0);
}

import {leftOfM, sideOfSign, wrapDeg} from '../geometry';
import {goesSideways} from '../horse';
import {bodyAt} from './body';
import {underBody} from './hooves';
import {itemAt} from './lookup';
import {runAt, withinRide} from './pose';

// Hoof lines closer than this read as one track.
const SAME_TRACK_M = 0.075;
// Going sideways the lines lie close, yet no hoof follows another.
const SAME_SIDEWAYS_TRACK_M = 0.02;

/** What a rider is counting at that time, or null. */
export function countAt(ride, askedSec) {
  'worklet';
  const sec = withinRide(ride, askedSec);
  const count = itemAt(ride.counts, sec);
  if (!count || sec < count.startSec) {
    return null;
  }
  if (sec >= count.endSec && count.endSec < ride.totalSec) {
    return null;
  }
  const more = count.everySec
    ? Math.floor((sec - count.startSec) / count.everySec)
    : 0;
  return {
    kind: count.kind,
    index: Math.min(count.total, count.index + more),
    total: count.total,
  };
}

function countTracks({LF, RF, LH, RH}, sameM) {
  'worklet';
  const lines = [LF, RF, LH, RH].sort((a, b) => a - b);
  let tracks = 1;
  for (let index = 1; index < lines.length; index += 1) {
    tracks += lines[index] - lines[index - 1] > sameM ? 1 : 0;
  }
  return tracks;
}

/**
 * Lateral work as a judge would measure it, or null outside it. Angles are to
 * the line of travel and positive towards `side`, the side of the bend.
 * `offsetsM` are the hoof lines, left of the saddle's line.
 */
export function lateralAt(ride, askedSec) {
  'worklet';
  const sec = withinRide(ride, askedSec);
  const run = runAt(ride, sec);
  const work = itemAt(run.laterals, sec);
  if (!work || sec < work.startSec || sec > work.endSec) {
    return null;
  }
  const body = bodyAt(run, sec);
  const {travelDeg} = body;
  const inward = work.bendSide;
  const shouldersDeg = inward * wrapDeg(body.shoulders.headingDeg - travelDeg);
  const hipsDeg = inward * wrapDeg(body.hips.headingDeg - travelDeg);
  const offsetsM = {
    LF: leftOfM(underBody(body, 'LF'), body, travelDeg),
    RF: leftOfM(underBody(body, 'RF'), body, travelDeg),
    LH: leftOfM(underBody(body, 'LH'), body, travelDeg),
    RH: leftOfM(underBody(body, 'RH'), body, travelDeg),
  };
  // The angle belongs to the end that leaves the line, or to the whole body.
  const offLineDeg = work.key.startsWith('shoulder') ? shouldersDeg : hipsDeg;
  const isSideways = goesSideways(work.key);
  return {
    key: work.key,
    side: sideOfSign(inward),
    angleDeg: Math.abs(isSideways ? (shouldersDeg + hipsDeg) / 2 : offLineDeg),
    bendDeg: shouldersDeg - hipsDeg,
    shouldersDeg,
    hipsDeg,
    tracks: countTracks(
      offsetsM,
      isSideways ? SAME_SIDEWAYS_TRACK_M : SAME_TRACK_M,
    ),
    travelDeg,
    offsetsM,
  };
}

// Each hoof has rows of evenly spaced footfalls: {startSec, strideSec, count,
// stanceSec, standSec}. Their places are not stored, as they follow from where
// the body is at mid-stance, or at `standSec` for a hoof that stands in a halt.
import {ARENA_WIDTH_M} from '../arena';
import {advance, distance, ease, limit, mix} from '../geometry';
import {HOOVES_APART_M} from '../horse';
import {bodyAt} from './body';
import {indexAt, itemAt, progressAt} from './lookup';

// The faster the horse, the sooner a leg runs out of reach and lifts.
const MAX_STANCE_M = 1.5;
const MAX_REACH_M = 1.1;
const HOOF_CLEARANCE_M = 0.07;

/** Where the hoof would be put down under this body. */
export function underBody(body, hoof) {
  'worklet';
  const end = hoof[1] === 'F' ? body.shoulders : body.hips;
  const {x, y} = advance(
    end,
    end.headingDeg + (hoof[0] === 'L' ? 90 : -90),
    (HOOVES_APART_M - body.narrowM) / 2,
  );
  return {x, y, headingDeg: end.headingDeg};
}

/** The latest footfall at that time, as a row's index and a beat in it. */
export function beatAt(rows, sec) {
  'worklet';
  const index = indexAt(rows, 'startSec', sec);
  const row = rows[index];
  const beat = Math.floor((sec - row.startSec) / row.strideSec);
  return {index, beat: limit(beat, 0, row.count - 1)};
}

/** The footfall after (+1) or before (-1) this one, or null. */
export function beatBeside(rows, {index, beat}, way) {
  'worklet';
  if (beat + way >= 0 && beat + way < rows[index].count) {
    return {index, beat: beat + way};
  }
  const row = rows[index + way];
  return row ? {index: index + way, beat: way > 0 ? 0 : row.count - 1} : null;
}

export function landingSec(rows, {index, beat}) {
  'worklet';
  return rows[index].startSec + beat * rows[index].strideSec;
}

export function footfallOf(run, hoof, at) {
  'worklet';
  const row = run.hooves[hoof][at.index];
  const landedSec = row.startSec + at.beat * row.strideSec;
  let stanceSec = row.stanceSec;
  if (row.standSec === null) {
    const middleSec = landedSec + stanceSec / 2;
    const phase = itemAt(run.phases, middleSec);
    if (phase.line) {
      // In a transition the horse may be much faster as the hoof lands.
      const speedMps = Math.max(
        progressAt(phase.pace, middleSec).speedMps,
        row.count > 1 ? 0 : progressAt(phase.pace, landedSec).speedMps,
      );
      stanceSec /= Math.max(1, (stanceSec * speedMps) / MAX_STANCE_M);
    }
  }
  const body = bodyAt(run, row.standSec ?? landedSec + stanceSec / 2);
  const {x, y, headingDeg} = underBody(body, hoof);
  return {
    hoof,
    x: limit(x, HOOF_CLEARANCE_M, ARENA_WIDTH_M - HOOF_CLEARANCE_M),
    y: limit(y, HOOF_CLEARANCE_M, run.arenaLengthM - HOOF_CLEARANCE_M),
    headingDeg,
    landedSec,
    liftedSec: landedSec + stanceSec,
  };
}

export function hoofAt(run, body, hoof, sec) {
  'worklet';
  const rows = run.hooves[hoof];
  const at = beatAt(rows, sec);
  const from = footfallOf(run, hoof, at);
  const next = sec > from.liftedSec ? beatBeside(rows, at, 1) : null;
  if (!next) {
    const {x, y, headingDeg} = from;
    return {x, y, headingDeg, down: true, lift: 0};
  }
  const to = footfallOf(run, hoof, next);
  const swing = limit(
    (sec - from.liftedSec) / (to.landedSec - from.liftedSec),
    0,
    1,
  );
  const share = ease(swing);
  const lift = Math.sin(Math.PI * swing);
  const flying = {x: mix(from.x, to.x, share), y: mix(from.y, to.y, share)};
  // When the pace changes in mid-air, the leg stays with the body.
  const end = hoof[1] === 'F' ? body.shoulders : body.hips;
  const beyond = 1 - MAX_REACH_M / Math.max(MAX_REACH_M, distance(flying, end));
  const pull = beyond * Math.min(1, 4 * lift);
  return {
    x: mix(flying.x, end.x, pull),
    y: mix(flying.y, end.y, pull),
    headingDeg: mix(from.headingDeg, to.headingDeg, share),
    down: false,
    lift,
  };
}

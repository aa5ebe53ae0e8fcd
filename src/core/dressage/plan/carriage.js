// Keys (see valuesAt) for how the horse carries itself over a run.
//   bends: [share of the bend that is held, bendDeg, flexionDeg]
//   angles: [yawDeg, metres left of the line, metres the hooves close up]
//   leads: [canter lead]; stretches: [neck stretch]
import {variantOf} from '../movements';

const NEUTRAL = [0, 0, 0];
const LEAD_EASE_SEC = 0.25;
const NECK_EASE_SEC = 0.9;

const STRETCH_OF_MOVEMENT = {
  'free-walk': 1,
  'stretch-circle': 1,
  'extended-walk': 0.6,
  'lengthened-trot': 0.25,
  'lengthened-canter': 0.25,
  passage: -1,
  piaffe: -1,
  pirouette: -1,
  'half-pirouette': -1,
};
const STRETCH_OF_VARIANT = {
  collected: -0.65,
  working: 0,
  medium: 0.2,
  extended: 0.4,
};
const STRETCH_ON_THE_SPOT = -0.3;

const stretchOf = ({step, movement}) =>
  STRETCH_OF_MOVEMENT[movement.key] ??
  STRETCH_OF_VARIANT[variantOf(step)] ??
  STRETCH_ON_THE_SPOT;

/** One position goes straight into the next where their take-ups meet. */
function holdKeys(holds) {
  const keys = [];
  const key = (startSec, values) => keys.push({startSec, values});
  holds.forEach(({secs, values}, index) => {
    const [before, after] = [holds[index - 1], holds[index + 1]];
    if (!before || before.secs[3] < secs[0] - 1e-6) {
      key(secs[0], NEUTRAL);
    }
    key(secs[1], values);
    key(secs[2], values);
    if (!after || secs[3] < after.secs[0] - 1e-6) {
      key(secs[3], NEUTRAL);
    }
  });
  return keys.length ? keys : [{startSec: 0, values: NEUTRAL}];
}

/** Eases across the ends of spans of {startSec, endSec}. */
function levelKeys(spans, levelOf, easeSec) {
  const halfOf = span => Math.min(easeSec, (span.endSec - span.startSec) / 2);
  const keys = [{startSec: spans[0].startSec, values: [levelOf(spans[0])]}];
  spans.slice(1).forEach((span, index) => {
    const {values} = keys[keys.length - 1];
    if (levelOf(span) !== values[0]) {
      keys.push(
        {startSec: span.startSec - halfOf(spans[index]), values},
        {startSec: span.startSec + halfOf(span), values: [levelOf(span)]},
      );
    }
  });
  return keys;
}

export function planCarriage(passes, gaits) {
  const holds = passes.flatMap(pass => pass.holds);
  const laterals = holds.filter(hold => hold.angle);
  return {
    bends: holdKeys(holds.map(hold => hold.bend)),
    angles: holdKeys(laterals.map(hold => hold.angle)),
    leads: levelKeys(gaits, span => span.lead, LEAD_EASE_SEC),
    stretches: levelKeys(
      passes,
      pass => stretchOf(pass.route.setting),
      NECK_EASE_SEC,
    ),
    laterals: laterals.map(({key, bendSide, startSec, endSec}) => ({
      key,
      bendSide,
      startSec,
      endSec,
    })),
  };
}

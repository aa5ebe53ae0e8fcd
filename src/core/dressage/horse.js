// The horse's measures and gaits.

export const SADDLE_TO_HIPS_M = 0.7;
export const SADDLE_TO_SHOULDERS_M = 0.4;
export const SADDLE_TO_NOSE_M = 1.4;
export const SADDLE_TO_TAIL_M = 1.1;
export const HOOVES_APART_M = 0.28;
export const HOOVES = ['LF', 'RF', 'LH', 'RH'];

const DIAGONAL_PAIRS = {LF: 0, RH: 0, RF: 0.5, LH: 0.5};
const LEFT_LEAD = {RH: 0, LH: 0.23, RF: 0.26, LF: 0.5};

/**
 * When each hoof lands, as a share of the stride, and `duty`, the share it
 * stays down. Canter is given on the left lead.
 */
export const RHYTHMS = {
  walk: {
    gait: 'walk',
    strideSec: 1.09,
    duty: 0.64,
    lands: {RH: 0, RF: 0.25, LH: 0.5, LF: 0.75},
  },
  trot: {gait: 'trot', strideSec: 0.76, duty: 0.44, lands: DIAGONAL_PAIRS},
  passage: {gait: 'trot', strideSec: 1.09, duty: 0.45, lands: DIAGONAL_PAIRS},
  piaffe: {gait: 'trot', strideSec: 1.1, duty: 0.6, lands: DIAGONAL_PAIRS},
  'rein-back': {
    gait: 'walk',
    strideSec: 1.5,
    duty: 0.62,
    lands: DIAGONAL_PAIRS,
  },
  canter: {gait: 'canter', strideSec: 0.6, duty: 0.42, lands: LEFT_LEAD},
  pirouette: {gait: 'canter', strideSec: 0.95, duty: 0.58, lands: LEFT_LEAD},
};

/**
 * Lateral positions: angles to the line of travel, positive to the hollow
 * side, and the end of the horse that stays on the line.
 */
export const POSTURES = {
  'shoulder-fore': {
    shouldersDeg: 15,
    hipsDeg: 1,
    flexionDeg: 7,
    onLine: 'hips',
  },
  'shoulder-in': {shouldersDeg: 30, hipsDeg: 2, flexionDeg: 12, onLine: 'hips'},
  travers: {
    shouldersDeg: -6,
    hipsDeg: -36,
    flexionDeg: 14,
    onLine: 'shoulders',
  },
  renvers: {shouldersDeg: -6, hipsDeg: -36, flexionDeg: 14, onLine: 'hips'},
};

/** These are judged against the long side, and nobody counts their tracks. */
export function goesSideways(lateralKey) {
  'worklet';
  return lateralKey === 'half-pass' || lateralKey === 'leg-yield';
}

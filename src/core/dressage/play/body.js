import {ARENA_WIDTH_M} from '../arena';
import {RAD_PER_DEG, advance, ease, limit, mix} from '../geometry';
import {SADDLE_TO_HIPS_M, SADDLE_TO_SHOULDERS_M} from '../horse';
import {alongSpot} from '../spot';
import {axisDegAt, itemAt, pointAt, progressAt, valuesAt} from './lookup';

const MAX_CURVE_BEND_DEG = 32;
const STRAIGHTEN_TO_STOP_M = 1.5;
const FLEXION_PER_BEND = 0.9;
const CANTER_FLEXION_DEG = 5;
const BODY_CLEARANCE_M = 0.2;

/** The horse on its line, before any position is added. */
function travelling(phase, sec) {
  'worklet';
  const {line} = phase;
  const {atM, speedMps} = progressAt(phase.pace, sec);
  const {x, y, headingDeg} = pointAt(line, atM);
  // Hips and shoulders each follow the line, until the horse stands straight.
  const toStopM = Math.min(
    phase.fromStop ? atM : Infinity,
    phase.toStop ? phase.lengthM - atM : Infinity,
  );
  const reach = ease(toStopM / STRAIGHTEN_TO_STOP_M);
  const hipsDeg = axisDegAt(line, atM - reach * SADDLE_TO_HIPS_M);
  const shouldersDeg = axisDegAt(line, atM + reach * SADDLE_TO_SHOULDERS_M);
  return {
    x,
    y,
    speedMps,
    travelDeg: headingDeg,
    axisDeg: axisDegAt(line, atM),
    curveDeg: (hipsDeg + shouldersDeg) / 2,
    curveBendDeg: shouldersDeg - hipsDeg,
  };
}

function onTheSpot(phase, sec) {
  'worklet';
  const {atM: share, speedMps: sharePerSec} = progressAt(phase.pace, sec);
  const {spot} = phase;
  const {x, y, headingDeg} = alongSpot(spot, limit(share, 0, 1));
  const circlingM =
    Math.abs(spot.turnDeg) *
    RAD_PER_DEG *
    Math.hypot(spot.pivotM, spot.radiusM);
  return {
    x,
    y,
    speedMps: sharePerSec * (spot.backM + circlingM),
    travelDeg: headingDeg,
    axisDeg: headingDeg,
    curveDeg: headingDeg,
    curveBendDeg: 0,
  };
}

/** The last guard for lines that no horse could ride. */
function keptInside(at, frontM, backM, sizeM) {
  'worklet';
  return limit(
    at,
    BODY_CLEARANCE_M - Math.min(frontM, backM),
    sizeM - BODY_CLEARANCE_M - Math.max(frontM, backM),
  );
}

/** The trunk at a time of one run: the line, with the position held on it. */
export function bodyAt(run, sec) {
  'worklet';
  const phase = itemAt(run.phases, sec);
  const base = phase.line ? travelling(phase, sec) : onTheSpot(phase, sec);
  const bend = valuesAt(run.bends, sec);
  const angle = valuesAt(run.angles, sec);
  const lead = valuesAt(run.leads, sec)[0];
  const held = bend[0];

  // In counter-canter the horse keeps a slight bend to its leading leg.
  const counter = Math.max(0, -lead * Math.sign(base.curveBendDeg));
  const curveBendDeg =
    limit(base.curveBendDeg, -MAX_CURVE_BEND_DEG, MAX_CURVE_BEND_DEG) *
    (1 - 1.2 * counter);
  const bendDeg = curveBendDeg * (1 - held) + bend[1];
  const facingDeg = mix(base.curveDeg, base.axisDeg, held) + angle[0];

  const across = Math.cos(facingDeg * RAD_PER_DEG);
  const along = Math.sin(facingDeg * RAD_PER_DEG);
  const frontX = across * SADDLE_TO_SHOULDERS_M;
  const frontY = along * SADDLE_TO_SHOULDERS_M;
  const backX = -across * SADDLE_TO_HIPS_M;
  const backY = -along * SADDLE_TO_HIPS_M;
  const shifted = advance(base, base.travelDeg + 90, angle[1]);
  const x = keptInside(shifted.x, frontX, backX, ARENA_WIDTH_M);
  const y = keptInside(shifted.y, frontY, backY, run.arenaLengthM);
  // The saddle sits on the curved spine, outside the line from end to end.
  const bulgeM =
    (bendDeg * RAD_PER_DEG * SADDLE_TO_HIPS_M * SADDLE_TO_SHOULDERS_M) /
    (2 * (SADDLE_TO_HIPS_M + SADDLE_TO_SHOULDERS_M));
  return {
    x: x + along * bulgeM,
    y: y - across * bulgeM,
    hips: {x: x + backX, y: y + backY, headingDeg: facingDeg - bendDeg / 2},
    shoulders: {
      x: x + frontX,
      y: y + frontY,
      headingDeg: facingDeg + bendDeg / 2,
    },
    travelDeg: base.travelDeg,
    speedMps: base.speedMps,
    flexionDeg:
      (curveBendDeg * FLEXION_PER_BEND + lead * CANTER_FLEXION_DEG) *
        (1 - held) +
      bend[2],
    narrowM: angle[2],
  };
}

// A join rounds the meeting of two pieces: each gives up some of its length,
// and two arcs bridge what is left.
import {
  RAD_PER_DEG,
  bearingDeg,
  distance,
  leftOfM,
  limit,
  turnSizeDeg,
  wrapDeg,
} from '../geometry';
import {cutRadiusM, endOfPiece, leadInPerM, pieceFrom} from '../pieces';

// Slants onto and off a line are ridden as widely as a corner may be.
const SLANT_DEG = 60;
const SLANT_RADIUS_M = 5;
const SIDEWAYS_RADIUS_M = 3;
// Where the line runs on but the body has to turn to it.
const YAW_DEG_PER_M = 20;
const MAX_STRAIGHTEN_DEG = 25;
// Past this the horse would step straight across, so it turns with the line.
const MAX_JOIN_YAW_DEG = 68;

/** The length that each piece would give up to a corner between them. */
export function cornerTrimM(before, after, cornerRadiusM) {
  const turnDeg = wrapDeg(after.headingDeg - endOfPiece(before).headingDeg);
  if (Math.abs(turnDeg) < 0.01) {
    return Math.abs(after.yawDeg - before.yawDeg) / YAW_DEG_PER_M;
  }
  const cornerM =
    Math.abs(turnDeg) < SLANT_DEG ? SLANT_RADIUS_M : cornerRadiusM;
  const radiusM = before.yawDeg && after.yawDeg ? SIDEWAYS_RADIUS_M : cornerM;
  return Math.max(
    Math.min(radiusM, cutRadiusM(turnDeg)) * leadInPerM(turnDeg),
    Math.abs(after.yawDeg - before.yawDeg) / YAW_DEG_PER_M,
  );
}

/** Steep sideways work leaves and reaches a stop already stepping sideways. */
export function stopBeside({x, y, headingDeg}, piece) {
  const yawDeg =
    piece.yawDeg - limit(piece.yawDeg, -MAX_STRAIGHTEN_DEG, MAX_STRAIGHTEN_DEG);
  return {x, y, headingDeg: headingDeg - yawDeg, yawDeg};
}

/**
 * The length that a line would give up to reach a fixed stop. `way` is +1 for
 * a stop before the line's end point, and -1 for one after it.
 */
export function stopTrimM(stop, end, way) {
  const turn = turnSizeDeg(end.headingDeg, stop.headingDeg) * RAD_PER_DEG;
  const asideM = Math.abs(leftOfM(stop, end, end.headingDeg));
  const aheadM = way * leftOfM(stop, end, end.headingDeg - 90);
  const neededM = Math.max(
    turn > 1e-4 ? Math.max(1, 7 * Math.sqrt(turn)) : 0,
    asideM > 1e-4 ? Math.max(1, 5 * Math.sqrt(asideM)) : 0,
    aheadM > 1e-4 ? 1 : 0,
    Math.abs(end.yawDeg) / YAW_DEG_PER_M,
  );
  return Math.max(0, aheadM + neededM);
}

function arcOver(start, chordDeg, chordM) {
  const halfTurnDeg = wrapDeg(chordDeg - start.headingDeg);
  // An arc that sets off away from its end would be endless.
  const halfTurn = Math.min(Math.abs(halfTurnDeg), 150) * RAD_PER_DEG;
  return halfTurn < 1e-7
    ? pieceFrom(start, chordM, 0)
    : pieceFrom(
        start,
        (chordM * halfTurn) / Math.sin(halfTurn),
        2 * halfTurnDeg,
      );
}

/**
 * Two arcs from one pose to another, the first taking `share` of the way. With
 * half each they are one arc where that is possible.
 */
export function bridge(from, fromYawDeg, to, toYawDeg, share) {
  const spanM = distance(from, to);
  if (spanM < 1e-6) {
    return [];
  }
  const spanDeg = bearingDeg(from, to);
  const kinkDeg =
    (wrapDeg(from.headingDeg - spanDeg) - wrapDeg(to.headingDeg - spanDeg)) / 2;
  const kink = Math.min(Math.abs(kinkDeg), 170) * RAD_PER_DEG;
  const chordM = part =>
    spanM * (kink < 1e-7 ? part : Math.sin(part * kink) / Math.sin(kink));
  const first = arcOver(from, spanDeg + (1 - share) * kinkDeg, chordM(share));
  const second = arcOver(
    endOfPiece(first),
    spanDeg - share * kinkDeg,
    chordM(1 - share),
  );
  if (!fromYawDeg && !toYawDeg) {
    return [first, second];
  }
  // Into and out of sideways work, the body turns evenly whatever the line does.
  const axisDegPerM =
    (endOfPiece(second).headingDeg + toYawDeg - from.headingDeg - fromYawDeg) /
    (first.lengthM + second.lengthM);
  const evenYawDeg =
    fromYawDeg + (axisDegPerM - first.turnDegPerM) * first.lengthM;
  first.yawDeg = fromYawDeg;
  second.yawDeg = limit(evenYawDeg, -MAX_JOIN_YAW_DEG, MAX_JOIN_YAW_DEG);
  first.yawDegPerM = (second.yawDeg - fromYawDeg) / first.lengthM;
  second.yawDegPerM = (toYawDeg - second.yawDeg) / second.lengthM;
  return [first, second];
}

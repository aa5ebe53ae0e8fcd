// Circles and their parts, as shapes (see lines.js).
import {ARENA_WIDTH_M, inwardDeg} from '../arena';
import {
  RAD_PER_DEG,
  advance,
  bearingDeg,
  distance,
  squareDeg,
  turnSizeDeg,
} from '../geometry';
import {fieldOf} from '../movements';
import {
  TRACK_INSET_M,
  arc,
  chain,
  endOfPiece,
  insidePoint,
  pieceClearanceM,
  pieceFrom,
  straight,
  straightBetween,
} from '../pieces';

const MAX_RETURN_DEG = 80;

/**
 * The largest radius that stays `insetM` inside the boards, for a circle whose
 * centre lies `reach` radii from the point, towards `centreDeg`.
 */
function roomM({x, y}, centreDeg, arenaLengthM, insetM, reach = 1) {
  const acrossShare = reach * Math.cos(centreDeg * RAD_PER_DEG);
  const alongShare = reach * Math.sin(centreDeg * RAD_PER_DEG);
  const within = (gapM, towards) =>
    towards > 1e-6 - 1 ? (gapM - insetM) / (1 + towards) : Infinity;
  return Math.min(
    within(x, -acrossShare),
    within(ARENA_WIDTH_M - x, acrossShare),
    within(y, -alongShare),
    within(arenaLengthM - y, alongShare),
  );
}

/** At a wall the circle lies inward; elsewhere, beside the way of going. */
function startHeadingsDeg({from, arena, headingDeg, aheadDeg}, side) {
  const inward = inwardDeg(from, arena);
  if (inward !== null) {
    return [inward - side * 90];
  }
  if (headingDeg === null) {
    return [aheadDeg() ?? 90, 90, -90, 90 - side * 90, 90 + side * 90];
  }
  const square = squareDeg(headingDeg);
  return turnSizeDeg(headingDeg, square) < 10 ? [square] : [headingDeg, square];
}

/** Fits circles, given as [side of the start, reach], and lays them out. */
function fitCircles(setting, side, circles, layOut) {
  const {step, from, arena, arenaLengthM, minRadiusM} = setting;
  const diameterM = fieldOf(step, 'circleDiameterM');
  const room = (point, headingDeg, insetM) =>
    Math.min(
      ...circles.map(([towards, reach]) =>
        roomM(point, headingDeg + towards * 90, arenaLengthM, insetM, reach),
      ),
    );
  const headingsDeg = startHeadingsDeg(setting, side);
  const widestM = headingsDeg.map(deg => 2 * room(from, deg, 0) + 1e-6);
  const headingDeg = headingsDeg[widestM.findIndex(most => most >= diameterM)];
  if (headingDeg === undefined) {
    const maxDiameterM = Math.floor(Math.max(...widestM));
    const anyFits = maxDiameterM / 2 - TRACK_INSET_M >= minRadiusM;
    return {reason: 'leaves-arena', ...(anyFits && {maxDiameterM})};
  }
  // Measured from the boards, so that a 10 m volte at E still reaches X.
  const insetM = inwardDeg(from, arena) === null ? 0 : TRACK_INSET_M;
  const start = {...insidePoint(from, arenaLengthM), headingDeg};
  const radiusM = Math.min(
    (diameterM - insetM) / 2,
    room(start, headingDeg, TRACK_INSET_M),
  );
  if (radiusM < minRadiusM) {
    return {reason: 'too-tight'};
  }
  const pieces = chain(
    start,
    layOut.map(turnDeg => arc(radiusM, turnDeg)),
  );
  return {
    sections: pieces.map(piece => ({
      side: Math.sign(piece.turnDegPerM),
      pieces: [piece],
    })),
  };
}

export const circle = (setting, side) =>
  fitCircles(setting, side, [[side, 1]], [side * 360]);

/** From a wall, the circles meet on the far side of the first one. */
export function figureEight(setting, side) {
  const atWall = inwardDeg(setting.from, setting.arena) !== null;
  return fitCircles(
    setting,
    side,
    [[side, 1], atWall ? [side, 3] : [-side, 1]],
    atWall ? [side * 180, -side * 360, side * 180] : [side * 360, -side * 360],
  );
}

/** A half circle that flattens a little where it would touch the boards. */
function halfCirclePieces(from, to, side, {arenaLengthM, minRadiusM}) {
  const halfFrom = (start, end) => {
    const headingDeg = bearingDeg(start, end) - side * 90;
    const lengthM = (Math.PI * distance(start, end)) / 2;
    return pieceFrom({...start, headingDeg}, lengthM, side * 180);
  };
  if (pieceClearanceM(halfFrom(from, to), arenaLengthM) < -1e-6) {
    return {reason: 'leaves-arena'};
  }
  const [start, end] = [from, to].map(at => insidePoint(at, arenaLengthM));
  const whole = halfFrom(start, end);
  const flatM = TRACK_INSET_M - pieceClearanceM(whole, arenaLengthM);
  const radiusM = distance(start, end) / 2 - Math.max(0, flatM);
  if (radiusM < minRadiusM) {
    return {reason: 'too-tight'};
  }
  const quarter = arc(radiusM, side * 90);
  return {
    pieces:
      flatM > 1e-6
        ? chain(whole, [quarter, straight(2 * flatM), quarter])
        : [whole],
  };
}

export function halfCircle(setting, side) {
  const {from, to} = setting;
  const {pieces, reason} = halfCirclePieces(from, to, side, setting);
  return reason ? {reason} : {sections: [{side, pieces}]};
}

export function halfCircleReturn(setting, side) {
  const {step, from, to, arena, arenaLengthM} = setting;
  const acrossDeg = inwardDeg(from, arena) ?? bearingDeg(to, from) + side * 90;
  const far = advance(from, acrossDeg, fieldOf(step, 'circleDiameterM'));
  const backDeg = acrossDeg + side * 90;
  if (turnSizeDeg(backDeg, bearingDeg(far, to)) > 90) {
    return {reason: 'wrong-side'};
  }
  const {pieces, reason} = halfCirclePieces(from, far, side, setting);
  if (reason) {
    return {reason};
  }
  const back = straightBetween(
    endOfPiece(pieces[pieces.length - 1]),
    insidePoint(to, arenaLengthM),
  );
  return turnSizeDeg(backDeg, back.headingDeg) > MAX_RETURN_DEG ||
    back.lengthM < 4
    ? {reason: 'too-short'}
    : {sections: [{side, pieces: [...pieces, back]}]};
}

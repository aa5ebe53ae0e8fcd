// A line is a chain of pieces, each a straight or an arc:
// {x, y, headingDeg, lengthM, turnDegPerM, yawDeg}. `yawDeg` is how far the
// body points off the piece, which only half-pass and leg-yield lines have.
import {ARENA_WIDTH_M} from './arena';
import {RAD_PER_DEG, advance, bearingDeg, distance, limit} from './geometry';

/** How far inside the boards the track runs. */
export const TRACK_INSET_M = 0.75;

export function alongPiece(piece, metres) {
  'worklet';
  const halfTurnDeg = (piece.turnDegPerM * metres) / 2;
  const halfTurn = halfTurnDeg * RAD_PER_DEG;
  const chordM = halfTurn ? (metres * Math.sin(halfTurn)) / halfTurn : metres;
  const {x, y} = advance(piece, piece.headingDeg + halfTurnDeg, chordM);
  return {x, y, headingDeg: piece.headingDeg + 2 * halfTurnDeg};
}

export const endOfPiece = piece => alongPiece(piece, piece.lengthM);

export const pieceFrom = (
  {x, y, headingDeg},
  lengthM,
  turnDeg,
  yawDeg = 0,
) => ({
  x,
  y,
  headingDeg,
  lengthM,
  turnDegPerM: turnDeg && turnDeg / lengthM,
  yawDeg,
});

export const straightBetween = (from, to, yawDeg) =>
  pieceFrom(
    {x: from.x, y: from.y, headingDeg: bearingDeg(from, to)},
    distance(from, to),
    0,
    yawDeg,
  );

export const straight = lengthM => ({lengthM, turnDeg: 0});

export const arc = (radiusM, turnDeg) => ({
  lengthM: radiusM * Math.abs(turnDeg) * RAD_PER_DEG,
  turnDeg,
});

/** Lays straights and arcs end to end from a start and its heading. */
export function chain(start, moves) {
  const pieces = [];
  for (const {lengthM, turnDeg} of moves) {
    if (lengthM > 1e-6) {
      const last = pieces[pieces.length - 1];
      pieces.push(pieceFrom(last ? endOfPiece(last) : start, lengthM, turnDeg));
    }
  }
  return pieces;
}

/** The nearest point that is `insetM` or more inside the boards. */
export const insidePoint = ({x, y}, arenaLengthM, insetM = TRACK_INSET_M) => ({
  x: limit(x, insetM, ARENA_WIDTH_M - insetM),
  y: limit(y, insetM, arenaLengthM - insetM),
});

/** The distance to the nearest board; negative outside the arena. */
export const clearanceM = ({x, y}, arenaLengthM) =>
  Math.min(x, y, ARENA_WIDTH_M - x, arenaLengthM - y);

/** An arc comes nearest to a board at an end, or where it runs along one. */
export function pieceClearanceM(piece, arenaLengthM) {
  const {headingDeg, lengthM, turnDegPerM} = piece;
  let leastM = Math.min(
    clearanceM(piece, arenaLengthM),
    clearanceM(endOfPiece(piece), arenaLengthM),
  );
  const endDeg = headingDeg + turnDegPerM * lengthM;
  const firstDeg = 90 * Math.ceil(Math.min(headingDeg, endDeg) / 90);
  for (let deg = firstDeg; deg < Math.max(headingDeg, endDeg); deg += 90) {
    const point = alongPiece(piece, (deg - headingDeg) / turnDegPerM);
    leastM = Math.min(leastM, clearanceM(point, arenaLengthM));
  }
  return leastM;
}

// Rounding a turn may take the line this far off the point where it turns.
const MAX_CUT_M = 1.85;

/** The widest radius that rounds a turn without missing its letter. */
export const cutRadiusM = turnDeg =>
  MAX_CUT_M / (1 / Math.cos((turnDeg * RAD_PER_DEG) / 2) - 1);

/** How far before a turn its rounding starts, for each metre of radius. */
export const leadInPerM = turnDeg =>
  Math.tan((Math.abs(turnDeg) * RAD_PER_DEG) / 2);

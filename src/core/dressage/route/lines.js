// Every shape takes the step's setting and a side, and gives either `sections`
// of ridden line or the `reason` why it cannot be ridden. A section ends where
// something may happen: at a via, a change of rein or a change of bend.
import {between, distance, wrapDeg} from '../geometry';
import {cutRadiusM, insidePoint, leadInPerM, straightBetween} from '../pieces';
import {alongTrack, polylineM} from '../timing';
import {ABOUT_TURN_DEG} from './rein';

// A rounded turn is brief, so it may be tighter than a circle.
const TURN_SHARE_OF_CIRCLE = 0.8;

function splitHalfWay(points) {
  let leftM = polylineM(points) / 2;
  let index = 1;
  for (; leftM > distance(points[index - 1], points[index]); index += 1) {
    leftM -= distance(points[index - 1], points[index]);
  }
  const [from, to] = [points[index - 1], points[index]];
  const middle = between(from, to, leftM / distance(from, to));
  return [
    [...points.slice(0, index), middle],
    [middle, ...points.slice(index)],
  ];
}

function sectionThrough(points, arenaLengthM) {
  const inside = points.map(point => insidePoint(point, arenaLengthM));
  return {
    side: 0,
    letter: points[points.length - 1],
    pieces: inside
      .slice(1)
      .map((point, index) => straightBetween(inside[index], point))
      .filter(piece => piece.lengthM > 1e-6),
  };
}

function turnsFault(pieces, minRadiusM) {
  const turnsDeg = pieces.map((piece, index) =>
    index ? wrapDeg(piece.headingDeg - pieces[index - 1].headingDeg) : 0,
  );
  if (turnsDeg.some(turnDeg => Math.abs(turnDeg) > ABOUT_TURN_DEG)) {
    return 'turns-back';
  }
  const isTight = pieces.some((piece, index) => {
    const [inDeg, outDeg] = [turnsDeg[index], turnsDeg[index + 1] ?? 0];
    const roomM =
      inDeg && outDeg
        ? piece.lengthM / (leadInPerM(inDeg) + leadInPerM(outDeg))
        : Infinity;
    return (
      Math.min(roomM, cutRadiusM(inDeg)) < minRadiusM * TURN_SHARE_OF_CIRCLE
    );
  });
  return isTight ? 'too-tight' : null;
}

/** A line by the track or straight across, through `via` if there is one. */
export function line({movement, points, arena, arenaLengthM, minRadiusM}) {
  let legs = points
    .slice(1)
    .map((to, index) => [points[index], to])
    .filter(([from, to]) => distance(from, to) > 0)
    .map(leg => (movement.shape === 'line' ? alongTrack(leg, arena) : leg));
  if (legs.length === 1 && movement.group === 'changes') {
    legs = splitHalfWay(legs[0]);
  }
  const sections = legs.map(leg => sectionThrough(leg, arenaLengthM));
  const reason = turnsFault(
    sections.flatMap(section => section.pieces),
    minRadiusM,
  );
  return reason ? {reason} : {sections};
}

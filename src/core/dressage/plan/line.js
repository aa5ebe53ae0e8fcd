// Turns the sections of the steps between two stops into one smooth line.
import {advance, distance, leftOfM, limit, wrapDeg} from '../geometry';
import {SADDLE_TO_NOSE_M} from '../horse';
import {alongPiece, endOfPiece, insidePoint} from '../pieces';
import {axisDegAt, pointAt} from '../play/lookup';
import {bridge, cornerTrimM, stopTrimM} from './joins';

// The share at either end of lateral work that a turn may take.
const LATERAL_END_SHARE = 0.3;
const CORNER_DEG = 30;

const isSameStraight = (before, after) =>
  !before.turnDegPerM &&
  !after.turnDegPerM &&
  Math.abs(before.yawDeg - after.yawDeg) < 1e-6 &&
  Math.abs(wrapDeg(before.headingDeg - after.headingDeg)) < 1e-6;

/** Straights that run on become one, so that a corner can span steps. */
function gather(sections) {
  const pieces = [];
  const ends = sections.map(({section, cornerRadiusM}) => {
    for (const piece of section.pieces) {
      let last = pieces[pieces.length - 1];
      if (!last || !isSameStraight(last, piece)) {
        last = {
          ...piece,
          lengthM: 0,
          cornerRadiusM,
          keepFromM: Infinity,
          keepToM: 0,
        };
        pieces.push(last);
      }
      if (section.posture || piece.turnDegPerM) {
        const freeM = piece.lengthM * LATERAL_END_SHARE;
        last.keepFromM = Math.min(last.keepFromM, last.lengthM + freeM);
        last.keepToM = last.lengthM + piece.lengthM - freeM;
      }
      last.lengthM += piece.lengthM;
    }
    const index = pieces.length - 1;
    return {index, atM: pieces[index].lengthM, letter: section.letter};
  });
  return {pieces, ends};
}

/** A line that starts or ends square to a wall leaves room for the horse. */
function openTrimM(end, way, arenaLengthM) {
  const beyond = advance(end, end.headingDeg, -way * SADDLE_TO_NOSE_M);
  return distance(beyond, insidePoint(beyond, arenaLengthM, 0));
}

/** What each piece gives up at its start, and at last what the end does. */
function trimsOf(pieces, fromStop, toStop, arenaLengthM) {
  const endTrimM = (stop, end, way) =>
    stop ? stopTrimM(stop, end, way) : openTrimM(end, way, arenaLengthM);
  const wanted = [
    endTrimM(fromStop, pieces[0], 1),
    ...pieces.slice(1).map((piece, index) => cornerTrimM(pieces[index], piece)),
    endTrimM(toStop, endOfPiece(pieces[pieces.length - 1]), -1),
  ].map((trimM, index) => {
    const [before, after] = [pieces[index - 1], pieces[index]];
    return Math.min(
      trimM,
      before ? before.lengthM - before.keepToM : Infinity,
      after ? Math.min(after.lengthM, after.keepFromM) : Infinity,
    );
  });
  const shares = pieces.map((piece, index) =>
    Math.min(1, (0.999 * piece.lengthM) / (wanted[index] + wanted[index + 1])),
  );
  return wanted.map(
    (trimM, index) =>
      trimM * Math.min(shares[index - 1] ?? 1, shares[index] ?? 1),
  );
}

/** Where the line comes abreast of a point, between two distances. */
function abreastM(line, point, {fromM, toM}) {
  let [lowM, highM] = [fromM, toM];
  while (highM - lowM > 0.002) {
    const middleM = (lowM + highM) / 2;
    const at = pointAt(line, middleM);
    if (leftOfM(point, at, at.headingDeg - 90) > 0) {
      lowM = middleM;
    } else {
      highM = middleM;
    }
  }
  return (lowM + highM) / 2;
}

function lay(pieces, trims, fromStop, toStop) {
  const line = [];
  let lengthM = 0;
  let headingDeg = (fromStop ?? pieces[0]).headingDeg;
  const add = piece => {
    headingDeg += wrapDeg(piece.headingDeg - headingDeg);
    line.push({
      startM: lengthM,
      x: piece.x,
      y: piece.y,
      headingDeg,
      lengthM: piece.lengthM,
      turnDegPerM: piece.turnDegPerM,
      yawDeg: piece.yawDeg,
      yawDegPerM: piece.yawDegPerM ?? 0,
    });
    headingDeg += piece.turnDegPerM * piece.lengthM;
    lengthM += piece.lengthM;
  };
  const joins = [];
  const join = (to, toYawDeg) => {
    const last = line[line.length - 1];
    const from = last ? endOfPiece(last) : fromStop;
    const fromM = lengthM;
    if (from && to) {
      bridge(from, last?.yawDeg ?? 0, to, toYawDeg).forEach(add);
    }
    joins.push({fromM, toM: lengthM});
  };
  pieces.forEach((piece, index) => {
    const start = alongPiece(piece, trims[index]);
    join(start, piece.yawDeg);
    add({
      ...piece,
      ...start,
      lengthM: piece.lengthM - trims[index] - trims[index + 1],
    });
  });
  join(toStop, 0);
  return {line, joins, lengthM};
}

/**
 * The ridden `line`, its `joins`, and `marks` where each section starts and
 * the last one ends. A mark in a corner also says where that starts and ends.
 */
export function planLine(sections, fromStop, toStop, arenaLengthM) {
  const {pieces, ends} = gather(sections);
  const trims = trimsOf(pieces, fromStop, toStop, arenaLengthM);
  const {line, joins, lengthM} = lay(pieces, trims, fromStop, toStop);
  const markIn = (join, atM) =>
    Math.abs(axisDegAt(line, join.toM) - axisDegAt(line, join.fromM)) >
    CORNER_DEG
      ? {atM, beforeM: join.fromM, afterM: join.toM}
      : {atM, beforeM: atM, afterM: atM};
  const marks = [markIn(joins[0], 0)];
  ends.slice(0, -1).forEach(({index, atM, letter}, count) => {
    const piece = pieces[index];
    const isEarly = atM < trims[index];
    const isLate = atM >= piece.lengthM - trims[index + 1];
    const keptM = joins[index].toM + atM - trims[index];
    const join =
      isEarly || isLate
        ? joins[isEarly ? index : index + 1]
        : {fromM: keptM, toM: keptM};
    const foundM = abreastM(line, letter ?? alongPiece(piece, atM), join);
    // Steps inside one turn must still each have some of the line.
    const leastM = lengthM / ends.length / 1000;
    const latestM = lengthM - leastM * (ends.length - count);
    marks.push(markIn(join, limit(foundM, marks[count].atM + leastM, latestM)));
  });
  marks.push(markIn(joins[joins.length - 1], lengthM));
  return {line, joins, marks, lengthM};
}

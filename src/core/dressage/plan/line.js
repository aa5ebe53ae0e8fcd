// Turns the sections of the steps between two stops into one smooth line.
import {advance, distance, leftOfM, limit, wrapDeg} from '../geometry';
import {SADDLE_TO_NOSE_M} from '../horse';
import {endOfPiece, insidePoint, pieceClearanceM, pieceFrom} from '../pieces';
import {axisDegAt, pointAt} from '../play/lookup';
import {bridge, cornerTrimM, stopBeside, stopTrimM} from './joins';
import {gatherStrands, sliceStrand} from './strands';

const CORNER_DEG = 30;
const RUN_OUT_M = 4;
// Beside a stop the horse is slow, so it does most of its turning there, and
// all the more where a wider turn would meet the boards.
const STOP_SHARES = [0.32, 0.16, 0.08, 0.04];
const JOIN_CLEARANCE_M = 0.55;

/** A line that starts or ends square to a wall leaves room for the horse. */
function openTrimM(end, way, arenaLengthM) {
  const beyond = advance(end, end.headingDeg, -way * SADDLE_TO_NOSE_M);
  return distance(beyond, insidePoint(beyond, arenaLengthM, 0));
}

/** What each strand gives up at its start, and at last what the end does. */
function trimsOf(strands, [startTrimM, endTrimM]) {
  const wanted = [
    startTrimM,
    ...strands.slice(1).map((after, index) => {
      const {last, endRadiusM} = strands[index];
      const radiusM = Math.min(endRadiusM, after.startRadiusM);
      return cornerTrimM(last, after.pieces[0], radiusM);
    }),
    endTrimM,
  ].map((trimM, index) => {
    const [before, after] = [strands[index - 1], strands[index]];
    return Math.min(
      trimM,
      before ? before.lengthM - before.keepToM : Infinity,
      after ? Math.min(after.lengthM, after.keepFromM) : Infinity,
    );
  });
  const shares = strands.map(({lengthM}, index) =>
    Math.min(1, (0.999 * lengthM) / (wanted[index] + wanted[index + 1])),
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

function lay(strands, trims, {fromStop, toStop, arenaLengthM}) {
  const line = [];
  let lengthM = 0;
  let headingDeg = (fromStop ?? strands[0].pieces[0]).headingDeg;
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
  const isClear = arcs =>
    arcs.every(arc => pieceClearanceM(arc, arenaLengthM) >= JOIN_CLEARANCE_M);
  const joins = [];
  const join = (to, toYawDeg, shares) => {
    const last = line[line.length - 1];
    const from = last ? endOfPiece(last) : fromStop;
    const [fromM, count] = [lengthM, line.length];
    if (from && to) {
      const ways = shares.map(share =>
        bridge(from, (last ?? fromStop).yawDeg, to, toYawDeg, share),
      );
      (ways.find(isClear) ?? ways[0]).forEach(add);
    }
    joins.push({fromM, toM: lengthM, arcs: line.slice(count)});
  };
  strands.forEach((strand, index) => {
    const toM = strand.lengthM - trims[index + 1];
    const pieces = sliceStrand(strand, trims[index], toM);
    join(pieces[0], pieces[0].yawDeg, index ? [0.5] : STOP_SHARES);
    pieces.forEach(add);
  });
  join(
    toStop,
    toStop?.yawDeg,
    STOP_SHARES.map(share => 1 - share),
  );
  return {line, joins, lengthM};
}

function planWhole(sections, endTrimsM, bounds) {
  const {strands, ends} = gatherStrands(sections);
  const trims = trimsOf(strands, endTrimsM);
  const {line, joins, lengthM} = lay(strands, trims, bounds);
  const markIn = (join, atM) =>
    Math.abs(axisDegAt(line, join.toM) - axisDegAt(line, join.fromM)) >
    CORNER_DEG
      ? {atM, beforeM: join.fromM, afterM: join.toM}
      : {atM, beforeM: atM, afterM: atM};
  const marks = [markIn(joins[0], 0)];
  ends.slice(0, -1).forEach(({index, atM, point}, count) => {
    const isEarly = atM < trims[index];
    const isLate = atM >= strands[index].lengthM - trims[index + 1];
    const keptM = joins[index].toM + atM - trims[index];
    const join =
      isEarly || isLate
        ? joins[isEarly ? index : index + 1]
        : {fromM: keptM, toM: keptM};
    const foundM = abreastM(line, point, join);
    // Steps inside one turn must still each have some of the line.
    const leastM = lengthM / ends.length / 1000;
    const latestM = lengthM - leastM * (ends.length - count);
    marks.push(markIn(join, limit(foundM, marks[count].atM + leastM, latestM)));
  });
  marks.push(markIn(joins[joins.length - 1], lengthM));
  return {line, joins, marks, lengthM};
}

/** Some line beyond an open end, so that a corner close to it is still round. */
function runOut(end, way, cornerRadiusM) {
  const start = way > 0 ? advance(end, end.headingDeg, -RUN_OUT_M) : end;
  const piece = pieceFrom({...end, ...start}, RUN_OUT_M, 0, end.yawDeg);
  return {section: {pieces: [piece]}, cornerRadiusM};
}

/**
 * The ridden `line`, its `joins`, and `marks` where each section starts and
 * the last one ends. A mark in a corner also says where that starts and ends.
 */
export function planLine(sections, fromSpot, toSpot, arenaLengthM) {
  const [first, last] = [sections[0], sections[sections.length - 1]];
  const lastPiece = last.section.pieces[last.section.pieces.length - 1];
  const fromStop = fromSpot && stopBeside(fromSpot, first.section.pieces[0]);
  const toStop = toSpot && stopBeside(toSpot, lastPiece);
  const planEnd = (stop, end, way, {cornerRadiusM}) => {
    const trimM = stop
      ? stopTrimM(stop, end, way)
      : openTrimM(end, way, arenaLengthM);
    return {
      trimM,
      more: stop || trimM ? [] : [runOut(end, way, cornerRadiusM)],
    };
  };
  const before = planEnd(fromStop, first.section.pieces[0], 1, first);
  const after = planEnd(
    toStop,
    {...lastPiece, ...endOfPiece(lastPiece)},
    -1,
    last,
  );
  const whole = planWhole(
    [...before.more, ...sections, ...after.more],
    [before.trimM, after.trimM],
    {fromStop, toStop, arenaLengthM},
  );
  return {
    ...whole,
    marks: whole.marks.slice(before.more.length).slice(0, sections.length + 1),
  };
}

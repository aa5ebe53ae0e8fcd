// A course is a shape laid out to one side, with the ways it starts and ends.
import {bearingDeg, signOfSide, turnSizeDeg} from '../geometry';
import {fieldOf} from '../movements';
import {endOfPiece, pieceClearanceM} from '../pieces';
import {alongSpot} from '../spot';
import {circle, figureEight, halfCircle, halfCircleReturn} from './circles';
import {inPosition, lateralLine, zigZag} from './lateral';
import {line} from './lines';
import {loop, serpentine} from './loops';
import {ABOUT_TURN_DEG, reinAtWall, reinOfLine, sideOfTurn} from './rein';
import {onTheSpot} from './spots';

const SHAPES = {
  line,
  straight: line,
  circle,
  'figure-eight': figureEight,
  'half-circle': halfCircle,
  'half-circle-return': halfCircleReturn,
  serpentine,
  loop,
  'zig-zag': zigZag,
};
// Nearer to the boards than this, a hoof could touch them.
const MIN_CLEARANCE_M = 0.45;
// Ways of setting off that differ by less than this are as good as each other.
const SAME_TURN_DEG = 12;
const SIDEWAYS_ABOUT_TURN_DEG = 150;

function shapeOf({movement, isSpot}) {
  if (isSpot) {
    return onTheSpot;
  }
  return movement.lateral && movement.shape === 'straight'
    ? lateralLine
    : SHAPES[movement.shape];
}

const way = (travelDeg, yawDeg) => ({
  travelDeg,
  headingDeg: travelDeg + yawDeg,
});

function layOut(setting, side) {
  const {sections, spot, ...fault} = shapeOf(setting)(setting, side);
  if (fault.reason) {
    return {side, fault};
  }
  if (spot) {
    const end = way(alongSpot(spot, 1).headingDeg, 0);
    return {side, spot, start: way(spot.headingDeg, 0), end};
  }
  const pieces = sections.flatMap(section => section.pieces);
  const touchesBoards = piece =>
    piece.turnDegPerM &&
    pieceClearanceM(piece, setting.arenaLengthM) < MIN_CLEARANCE_M;
  if (pieces.some(touchesBoards)) {
    return {side, fault: {reason: 'leaves-arena'}};
  }
  sections[sections.length - 1].letter = setting.to;
  const position = fieldOf(setting.step, 'position');
  const held = section => ({
    ...section,
    posture: inPosition(
      position,
      position === 'renvers' ? -section.side : section.side,
    ),
  });
  const [first, last] = [pieces[0], pieces[pieces.length - 1]];
  return {
    side,
    sections: position ? sections.map(held) : sections,
    start: way(first.headingDeg, first.yawDeg),
    end: way(endOfPiece(last).headingDeg, last.yawDeg),
  };
}

export const isAboutTurn = ({headingDeg, travelDeg}, {start, spot}) =>
  !spot &&
  headingDeg !== null &&
  (turnSizeDeg(headingDeg, start.headingDeg) > ABOUT_TURN_DEG ||
    turnSizeDeg(travelDeg, start.travelDeg) > SIDEWAYS_ABOUT_TURN_DEG);

/** Whether it sets off towards its end letter, to whichever side it goes. */
export const followsLine = ({lateral, shape}) => lateral || shape === 'loop';

/** The side that a rider would take when the line allows either. */
function naturalSide(setting, {start, spot}) {
  const {movement, from, to, arena, gait, lead, rein, travelDeg} = setting;
  const canterSide = gait === 'canter' ? lead : 0;
  if (spot) {
    const inward = reinAtWall(from, start.headingDeg, arena);
    return movement.key === 'turn-on-forehand'
      ? -(inward || rein)
      : canterSide || inward || rein;
  }
  const lineRein =
    (followsLine(movement) && sideOfTurn(travelDeg, bearingDeg(from, to))) ||
    rein;
  if (!movement.lateral || movement.key === 'zig-zag') {
    return canterSide || lineRein;
  }
  const beside =
    reinAtWall(from, bearingDeg(from, to), arena) || reinOfLine(from, to);
  if (movement.key === 'leg-yield') {
    return beside || -canterSide || lineRein;
  }
  const against = movement.key === 'renvers' ? -1 : 1;
  return against * beside || canterSide || against * lineRein;
}

function betterOf(setting, left, right) {
  const nearer = (wantedDeg, end) => {
    const leanDeg =
      wantedDeg === null
        ? 0
        : turnSizeDeg(wantedDeg, right[end].headingDeg) -
          turnSizeDeg(wantedDeg, left[end].headingDeg);
    return Math.abs(leanDeg) > SAME_TURN_DEG ? leanDeg : 0;
  };
  const lean =
    nearer(setting.headingDeg, 'start') ||
    nearer(setting.aheadDeg(), 'end') ||
    naturalSide(setting, left);
  return lean < 0 ? right : left;
}

/** The step's course or its `fault`, and the `sides` it could be ridden to. */
export function chooseCourse(setting) {
  if (!('side' in setting.movement.fields)) {
    return {course: layOut(setting, 0), sides: []};
  }
  const [left, right] = [layOut(setting, 1), layOut(setting, -1)];
  const fitting = [left, right].filter(course => !course.fault);
  const flowing = fitting.filter(course => !isAboutTurn(setting, course));
  const possible = flowing.length ? flowing : fitting;
  const sides = possible.map(course => course.side);
  const asked = signOfSide(setting.step.side);
  if (asked) {
    return {course: asked > 0 ? left : right, sides};
  }
  if (possible.length) {
    const both = possible.length === 2;
    return {course: both ? betterOf(setting, left, right) : possible[0], sides};
  }
  const tellsMore =
    left.fault.reason === 'wrong-side' ||
    (right.fault.maxDiameterM ?? 0) > (left.fault.maxDiameterM ?? 0);
  return {course: {...(tellsMore ? right : left), side: 0}, sides};
}

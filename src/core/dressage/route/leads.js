// The rein and the canter lead through a step, as signs.
import {inwardDeg} from '../arena';
import {signOfSide} from '../geometry';
import {RHYTHMS} from '../horse';
import {fieldOf} from '../movements';
import {isAlongWall, reinAtWall, reinOfLine, sideOfTurn} from './rein';

const CHANGE_OF_MOVEMENT = {
  'flying-change': 'flying',
  'simple-change': 'simple',
  'tempi-changes': 'tempi',
};
const CURVED = /circle|eight|serpentine/;
const CHANGES_REIN = /eight|serpentine/;
// Time to come back to walk or trot and strike off again.
const MIN_CHANGE_SEC = 2.5;

export function reinsOf(setting, {sections, start, end}) {
  const {movement, from, to, arena, travelDeg, rein} = setting;
  const [atStart, atEnd] = [
    reinAtWall(from, start.travelDeg, arena),
    reinAtWall(to, end.travelDeg, arena),
  ];
  if (CURVED.test(movement.shape)) {
    const last = sections[sections.length - 1];
    return {startRein: sections[0].side, endRein: atEnd || last.side};
  }
  const startRein =
    atStart ||
    (from.x === to.x && reinOfLine(from, to)) ||
    sideOfTurn(travelDeg, start.travelDeg) ||
    rein;
  const endRein =
    atEnd || sideOfTurn(start.headingDeg, end.headingDeg) || startRein;
  return {startRein, endRein};
}

/** Away from the walls, the inside is that of the turn to come. */
function insideLead({movement, from, to, arena, aheadDeg}, {end}, startRein) {
  const coming = () =>
    reinAtWall(to, end.travelDeg, arena) ||
    sideOfTurn(end.headingDeg, aheadDeg());
  if (movement.group === 'changes') {
    return startRein || -coming() || 1;
  }
  const isSettled =
    CURVED.test(movement.shape) || inwardDeg(from, arena) !== null;
  return (isSettled && startRein) || coming() || startRein || 1;
}

function firstLead(setting, course, startRein) {
  const {step, movement, points, arena, lead} = setting;
  const asked = signOfSide(step.lead) || course.sections?.[0].posture?.bendSide;
  if (asked || course.spot) {
    return asked || course.side || lead;
  }
  if (movement.key !== 'counter-canter') {
    return lead || insideLead(setting, course, startRein);
  }
  const onTrack =
    isAlongWall(points[0], points[1], arena) || course.sections[0].pieces[1];
  return (!onTrack && lead) || -insideLead(setting, course, startRein);
}

/**
 * `leads` has each section's lead and then the lead that the step ends on;
 * `change` is how the horse gets from one to the next.
 */
export function leadsOf(setting, course, startRein) {
  const {step, movement, gait} = setting;
  const sections = course.sections ?? [{}];
  if (gait !== 'canter') {
    return {leads: new Array(sections.length + 1).fill(0), change: null};
  }
  const asked = CHANGE_OF_MOVEMENT[movement.key] ?? fieldOf(step, 'change');
  const change = course.spot ? null : asked;
  const changesRein = CHANGES_REIN.test(movement.shape) && sections.length > 1;
  const isEvenTempi = change === 'tempi' && fieldOf(step, 'count') % 2 === 0;
  const leads = [firstLead(setting, course, startRein)];
  sections.forEach((section, index) => {
    const next = sections[index + 1];
    const turnsOver =
      next && movement.group === 'changes'
        ? !isEvenTempi
        : next && next.side !== section.side && (change || next.posture);
    const changesAtEnd =
      !next && change && !changesRein && movement.group !== 'changes';
    leads.push(turnsOver || changesAtEnd ? -leads[index] : leads[index]);
  });
  return {leads, change: change ?? 'flying'};
}

/** Whether the line has room for the changes that the step asks for. */
export function changesFit({step, lengthM, speedMps}, change) {
  if (change !== 'tempi') {
    return (
      !change || change === 'flying' || lengthM / speedMps >= MIN_CHANGE_SEC
    );
  }
  const strides = (fieldOf(step, 'count') - 1) * fieldOf(step, 'everyStrides');
  return (strides + 2) * RHYTHMS.canter.strideSec <= lengthM / speedMps;
}

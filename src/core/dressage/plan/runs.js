// A run is all that is ridden between two fades. It is made of passes: one for
// each step, or for each repeat of an open line.
import {splitBefore} from '../../lists';
import {wrapDeg} from '../geometry';
import {alongSpot} from '../spot';
import {planCarriage} from './carriage';
import {planLegs} from './legs';
import {unrideableSecs} from './rideable';
import {placeStation, planSpot} from './station';
import {planTravel} from './travel';

// The end of braking and the start of moving off belong to the stop.
const HALT_EDGE_SEC = 0.5;
// Other work on the spot needs its time, and lends it only to a short, fast line.
const BUSY_EDGE_SEC = 0.4;
const TURN_EDGE_SEC = 0.15;
const SHORT_LINE_SEC = 2;
const FAST_LINE_MPS = 3;

function edgeSec({route: {spot, setting}, startSec, endSec}, neighbour) {
  if (!spot || neighbour.route.spot) {
    return 0;
  }
  const lineSec = neighbour.endSec - neighbour.startSec;
  const isHurried =
    lineSec <= SHORT_LINE_SEC &&
    neighbour.route.setting.lengthM / lineSec > FAST_LINE_MPS;
  const spareSec = spot.turnDeg ? TURN_EDGE_SEC : BUSY_EDGE_SEC;
  const busySec = isHurried ? spareSec : 0;
  const wantedSec = setting.gait === 'halt' ? HALT_EDGE_SEC : busySec;
  return Math.min(wantedSec, (endSec - startSec) / 4);
}

function shareStopEdges(passes) {
  passes.forEach((pass, index) => {
    const before = passes[index - 1];
    pass.moveFromSec = pass.startSec;
    pass.moveToSec = pass.endSec;
    if (before) {
      pass.moveFromSec += edgeSec(pass, before) - edgeSec(before, pass);
      before.moveToSec = pass.moveFromSec;
    }
  });
}

function planPhases(passes, arenaLengthM) {
  const groups = splitBefore(
    passes,
    (pass, before) => !pass.route.spot !== !before.route.spot,
  );
  const stations = groups.map(
    group => group[0].route.spot && placeStation(group, arenaLengthM),
  );
  const phases = [];
  const joins = [];
  // Headings run on through a run, so that nothing has to turn back by 360.
  let end = null;
  groups.forEach((group, index) => {
    if (stations[index]) {
      stations[index].forEach((placed, at) => {
        const fromDeg = end?.headingDeg ?? placed.headingDeg;
        const headingDeg = fromDeg + wrapDeg(placed.headingDeg - fromDeg);
        const phase = planSpot(group[at], {...placed, headingDeg});
        group[at].phaseIndex = phases.push(phase) - 1;
        end = alongSpot(phase.spot, 1);
      });
      return;
    }
    const toStop = stations[index + 1]?.[0];
    const {phase, bridges} = planTravel(group, end, toStop, arenaLengthM);
    const phaseIndex = phases.push(phase) - 1;
    group.forEach(pass => (pass.phaseIndex = phaseIndex));
    joins.push(...bridges.map(bridge => ({...bridge, phase})));
    const last = phase.line[phase.line.length - 1];
    end = {headingDeg: last.headingDeg + last.turnDegPerM * last.lengthM};
  });
  return {phases, joins};
}

/** Usually one run; more where the horse has to fade past a join. */
export function planRuns(passes, arenaLengthM) {
  shareStopEdges(passes);
  const {phases, joins} = planPhases(passes, arenaLengthM);
  const {endSec} = passes[passes.length - 1];
  const side = passes.find(pass => pass.route.rein)?.route.rein ?? 1;
  const {hooves, gaits} = planLegs(
    passes.flatMap(pass => pass.gaits),
    phases,
    endSec,
    side,
  );
  const run = {
    startSec: passes[0].startSec,
    endSec,
    arenaLengthM,
    phases,
    hooves,
    gaits,
    ...planCarriage(passes, gaits),
  };
  const fadeSecs = new Set(unrideableSecs(run, passes, joins));
  const parts = splitBefore(passes, pass => fadeSecs.has(pass.startSec));
  if (parts.length === 1) {
    return [{run, passes}];
  }
  parts.slice(1).forEach(([pass]) => (pass.isTooTight = true));
  return parts.flatMap(part => planRuns(part, arenaLengthM));
}

import {arenaSize, planRide} from '../dressage';
import {describeStep} from '../routines';
import {formatClock} from '../typedValues';
import {header, notesSection} from './header';
import {lateralCloseUps} from './lateralCloseUps';
import {routineDiagrams} from './routineDiagrams';
import {movementTable, musicTable} from './routineTables';

// Changing the paper must not plan the ride again.
const rides = new WeakMap();
const rideOf = routine =>
  rides.get(routine) ?? rides.set(routine, planRide(routine)).get(routine);

export const routineBlocks = (routine, context) => {
  const {area, options, t} = context;
  const ride = rideOf(routine);
  const steps = routine.steps.map((step, index) => ({
    step,
    index,
    planned: ride.steps[index],
    words: describeStep(step, ride.steps[index], t),
  }));
  const {widthM, lengthM} = arenaSize(routine.arena);
  const {freestyle, targetSec} = routine;
  const top = header({
    ...context,
    item: routine,
    widthPt: area.widthPt,
    kind: t(freestyle ? 'sheet.kinds.freestyle' : 'sheet.kinds.routine'),
    facts: [
      [t('sheet.totalTime'), formatClock(ride.totalSec)],
      freestyle && targetSec && [t('sheet.target'), formatClock(targetSec)],
      [
        t('fields.arena'),
        t('sheet.arenaSize', {width: widthM, length: lengthM}),
      ],
      [t('sheet.movements'), String(steps.length)],
    ],
  });
  return [
    {...top, keep: true},
    ...notesSection(routine, area.widthPt, context),
    ...(options.table ? movementTable(ride, steps, context) : []),
    ...musicTable(routine, steps, context),
    ...routineDiagrams(ride, steps, context),
    ...lateralCloseUps(ride, steps, context),
  ];
};

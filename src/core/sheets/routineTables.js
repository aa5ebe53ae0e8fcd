import sortBy from 'lodash/sortBy';
import {paperType} from '../../constants/paperTheme';
import {describeProblem, sectionName} from '../routines';
import {formatClock} from '../typedValues';
import {section} from './blocks';
import {table, totalRow} from './table';
import {oneLine} from './text';

export const movementTable = (ride, steps, {area, options, t}) => {
  const {widthPt} = area;
  const rowOf = ({index, words, planned}) => {
    const problem = ride.problems.find(
      ({stepIndex, blocking}) => blocking && stepIndex === index,
    );
    const goesUnsaid = words.pace === words.title || words.gait === 'halt';
    const pace = goesUnsaid ? [] : [words.pace];
    return {
      shaded: Boolean(planned.lateral),
      cells: [
        index + 1,
        words.where,
        [
          [oneLine(words.titleOnRein), paperType.strong],
          options.notes && [oneLine(words.note), paperType.body],
          problem && [`! ${describeProblem(problem, t)}`, paperType.small],
        ],
        [...pace, ...words.details].join(' · '),
        t('common.seconds', {value: planned.seconds}),
        formatClock(planned.startSec + planned.seconds),
      ],
    };
  };
  const total = ['', '', t('sheet.totalTime'), '', ''];
  return section(
    t('sheet.movements'),
    widthPt,
    table({
      widthPt,
      columns: [
        {title: t('sheet.number'), style: paperType.strong, align: 'end'},
        {title: t('sheet.letters'), share: 2},
        {title: t('sheet.movement'), share: 4.3},
        {title: t('sheet.pace'), share: 3.7},
        {title: t('sheet.time'), align: 'end'},
        {title: t('sheet.runningTime'), align: 'end'},
      ],
      rows: steps.length
        ? [
            ...steps.map(rowOf),
            totalRow([...total, formatClock(ride.totalSec)]),
          ]
        : [],
    }),
  );
};

/** "4–7", or "4" for a single step. */
const stepRange = steps =>
  [...new Set([steps[0].index + 1, steps.at(-1).index + 1])].join('–');

export const musicTable = (routine, steps, {area: {widthPt}, t}) => {
  const rowOf = ({startSec, endSec}, index, sections) => {
    const during = steps.filter(
      ({planned}) =>
        planned.startSec < endSec &&
        planned.startSec + planned.seconds > startSec,
    );
    return {
      startSec,
      cells: [
        oneLine(sectionName(sections, index, t)),
        during.length ? stepRange(during) : '–',
        formatClock(startSec),
        formatClock(endSec),
      ],
    };
  };
  return section(
    t('sheet.music'),
    widthPt,
    table({
      widthPt,
      columns: [
        {title: t('sheet.musicSection'), style: paperType.strong, share: 1},
        {title: t('sheet.movements'), align: 'end'},
        {title: t('sheet.start'), align: 'end'},
        {title: t('sheet.end'), align: 'end'},
      ],
      rows: routine.freestyle
        ? sortBy(routine.musicSections.map(rowOf), 'startSec')
        : [],
    }),
  );
};

import uniq from 'lodash/uniq';
import {paperType} from '../../constants/paperTheme';
import {totalMinutes} from '../plans';
import {section} from './blocks';
import {header, notesSection} from './header';
import {table, totalRow} from './table';
import {oneLine} from './text';

// With more line breaks than this, one exercise could outgrow a page.
const MOST_PARAGRAPHS = 14;

const instructionsOf = ({instructions}) =>
  instructions.split(/[\r\n\u2028\u2029]/).length > MOST_PARAGRAPHS
    ? oneLine(instructions)
    : instructions;

/** The courses and routines that a plan's exercises link to, in order and each once. */
export const linkedDesigns = (plan, linked) =>
  uniq(plan.exercises?.map(({linkedId}) => linked.get(linkedId))).filter(
    design => design && design.kind !== 'plan',
  );

export const planBlocks = (plan, context) => {
  const {area, options, linked, t} = context;
  const {widthPt} = area;
  const minutes = value => t('common.minutes', {value});
  const total = minutes(totalMinutes(plan.exercises));
  const designs = linkedDesigns(plan, linked);

  const rows = plan.exercises.map((exercise, index) => {
    const design = linked.get(exercise.linkedId);
    return {
      cells: [
        index + 1,
        [
          [oneLine(exercise.name), paperType.strong],
          options.notes && [instructionsOf(exercise), paperType.body],
          designs.includes(design) && [
            t('sheet.seeDiagram', {title: oneLine(design.title)}),
            paperType.small,
          ],
        ],
        minutes(exercise.minutes),
        minutes(totalMinutes(plan.exercises.slice(0, index + 1))),
      ],
    };
  });

  const top = header({
    ...context,
    item: plan,
    widthPt,
    kind: t('sheet.kinds.plan'),
    facts: [
      [t('sheet.totalTime'), total],
      [t('sheet.exercises'), String(rows.length)],
    ],
  });
  return [
    top,
    ...section(
      t('sheet.exercises'),
      widthPt,
      table({
        widthPt,
        paddingPt: 5,
        columns: [
          {title: t('sheet.number'), style: paperType.strong, align: 'end'},
          {title: t('sheet.exercise'), share: 1},
          {title: t('sheet.time'), style: paperType.strong, align: 'end'},
          {title: t('sheet.runningTime'), align: 'end'},
        ],
        rows: rows.length
          ? [...rows, totalRow(['', t('sheet.totalTime'), '', total])]
          : [],
      }),
    ),
    ...notesSection(plan, widthPt, context),
  ];
};

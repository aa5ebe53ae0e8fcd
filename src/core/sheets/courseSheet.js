import maxBy from 'lodash/maxBy';
import {fenceCount, totalLengthM} from '../course';
import {abreast, heightOf, spaced, stacked} from './blocks';
import {coursePlan} from './coursePlan';
import {lineTable, obstacleTable} from './courseTables';
import {header, notesSection} from './header';

const GAP_PT = 8;
const COLUMN_GAP_PT = 18;
const NARROWEST_COLUMN_PT = 205;
// A single page is worth a plan this much smaller than the page allows.
const LEAST_SHARE_OF_SCALE = 0.62;

const centred = (plan, widthPt) =>
  abreast([{...plan, leftPt: (widthPt - plan.widthPt) / 2}]);

// The ways to get the plan and its tables into `box` together, each {ptPerM, blocks}.
const onePageLayouts = (course, box, sections, t) => {
  const beside = coursePlan(
    course,
    {...box, widthPt: box.widthPt - NARROWEST_COLUMN_PT - GAP_PT},
    t,
  );
  const leftPt = beside.widthPt + GAP_PT;
  const column = stacked(sections(box.widthPt - leftPt).flat());

  const halfPt = (box.widthPt - COLUMN_GAP_PT) / 2;
  const [first = [], ...rest] = sections(halfPt);
  const foot = rest.length
    ? abreast([
        {...stacked(first), leftPt: 0},
        {...stacked(rest.flat()), leftPt: halfPt + COLUMN_GAP_PT},
      ])
    : stacked(sections(box.widthPt).flat());
  const above = coursePlan(
    course,
    {...box, heightPt: box.heightPt - foot.heightPt},
    t,
  );

  return [
    {ptPerM: above.ptPerM, blocks: [centred(above, box.widthPt), foot]},
    {
      ptPerM: beside.ptPerM,
      blocks: [
        abreast([
          {...beside, leftPt: 0},
          {...column, leftPt},
        ]),
      ],
    },
  ].filter(({blocks}) => heightOf(blocks) <= box.heightPt + 0.01);
};

export const courseBlocks = (course, context) => {
  const {area, options, t} = context;
  const {widthPt} = area;
  const number = value => t('common.number', {value});
  const top = header({
    ...context,
    item: course,
    widthPt,
    kind: t('sheet.kinds.course'),
    facts: [
      [
        t('fields.arena'),
        t('sheet.arenaSize', {
          width: number(course.arenaWidthM),
          length: number(course.arenaLengthM),
        }),
      ],
      fenceCount(course) && [t('course.fences'), number(fenceCount(course))],
      course.lines.length && [
        t('course.route'),
        t('common.metres', {value: totalLengthM(course)}),
      ],
      [t('course.surface'), course.surface.trim()],
    ],
  });
  const sections = columnPt =>
    [
      options.table ? obstacleTable(course, columnPt, t) : [],
      options.table ? lineTable(course, columnPt, t) : [],
      notesSection(course, columnPt, context),
    ].filter(blocks => blocks.length);

  const box = {widthPt, heightPt: area.heightPt - top.heightPt - GAP_PT - 1};
  const largest = coursePlan(course, box, t);
  const onePage = maxBy(onePageLayouts(course, box, sections, t), 'ptPerM');
  const body =
    onePage?.ptPerM >= LEAST_SHARE_OF_SCALE * largest.ptPerM
      ? onePage.blocks
      : [centred(largest, widthPt), ...sections(widthPt).flat()];
  return [{...top, keep: true}, ...spaced(GAP_PT, body)];
};

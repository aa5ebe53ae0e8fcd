import groupBy from 'lodash/groupBy';
import {paperType} from '../../constants/paperTheme';
import {
  effortLabels,
  inJumpingOrder,
  kindMeasure,
  kindOf,
  lineFacts,
  linePaint,
  totalLengthM,
} from '../course';
import {lineSample, section} from './blocks';
import {table, totalRow} from './table';

const NONE = '–';

// Twelve cones are one row: without a number, nothing tells them apart on the plan.
const alike = obstacle =>
  obstacle.label
    ? `id ${obstacle.id}`
    : `${obstacle.libraryKey} ${obstacle.heightCm}`;

const obstacleRow = ([obstacle, ...others], t) => {
  const name = t(`obstacles.${obstacle.libraryKey}`);
  const kind = kindOf(obstacle);
  return {
    cells: [
      effortLabels(obstacle).join(' ') || NONE,
      [
        [
          others.length ? `${others.length + 1} × ${name}` : name,
          paperType.body,
        ],
        (kind.spreadM || kind.spacingM) && [
          kindMeasure(kind, t),
          paperType.small,
        ],
      ],
      obstacle.heightCm
        ? t('course.centimetres', {value: obstacle.heightCm})
        : NONE,
    ],
  };
};

export const obstacleTable = (course, widthPt, t) =>
  section(
    t('course.obstacles'),
    widthPt,
    table({
      widthPt,
      columns: [
        {title: t('sheet.number'), style: paperType.strong},
        {title: t('sheet.obstacle'), share: 1},
        {title: t('course.height'), style: paperType.strong, align: 'end'},
      ],
      rows: Object.values(groupBy(inJumpingOrder(course.obstacles), alike)).map(
        group => obstacleRow(group, t),
      ),
    }),
  );

export const lineTable = (course, widthPt, t) => {
  const metres = value => t('common.metres', {value});
  const rows = course.lines.map(line => ({
    cells: [
      [lineSample(linePaint(line))],
      lineFacts(line, t),
      metres(line.lengthM),
    ],
  }));
  const total = ['', t('sheet.total'), metres(totalLengthM(course))];
  return section(
    t('sheet.ridingLines'),
    widthPt,
    table({
      widthPt,
      columns: [
        {title: t('sheet.line')},
        {title: t('course.gait'), share: 1},
        {title: t('course.length'), style: paperType.strong, align: 'end'},
      ],
      rows: rows.length > 1 ? [...rows, totalRow(total)] : rows,
    }),
  );
};

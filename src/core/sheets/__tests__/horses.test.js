import chunk from 'lodash/chunk';
import i18n from '../../../i18n';
import {boundsOf, placePoint} from '../../course/geometry';
import {LATERAL_EXERCISES, builtInRoutine} from '../../guide';
import {layOutSheet} from '../index';

const {t} = i18n;

const pagesOf = (key, orientation = 'portrait') =>
  layOutSheet({
    item: builtInRoutine(key, t),
    options: {paper: 'A4', orientation},
    t,
  }).pages;

const everyShape = shapes =>
  shapes.flatMap(shape => [shape, ...everyShape(shape.shapes ?? [])]);

// A stroke of a part's own would take the outline's place.
const isOutline = ({stroke, shapes}) =>
  stroke && shapes && everyShape(shapes).every(part => !part.stroke);

test.each(LATERAL_EXERCISES.map(({key}) => key))(
  '%s has horses on its diagrams, and a close-up',
  key => {
    const onPages = pagesOf(key).flatMap(page => page());
    const drawings = onPages.filter(({type}) => type === 'group');
    const hasLetters = ({shapes}) => shapes.some(({text}) => text === 'X');
    const hasHorse = ({shapes}) => everyShape(shapes).some(isOutline);
    expect(drawings.filter(hasHorse).map(hasLetters)).toEqual(
      expect.arrayContaining([true, false]),
    );
    expect(onPages.map(({text}) => text).join()).toMatch(/\d+° to the line/);
  },
);

test.each(LATERAL_EXERCISES.map(({key}) => key))(
  'the horses of %s stand within the boards',
  key => {
    const numbersIn = text => text.match(/-?[\d.]+/g).map(Number);
    const pointsOf = d => chunk(numbersIn(d), 2).map(([x, y]) => ({x, y}));
    const diagrams = ['portrait', 'landscape']
      .flatMap(orientation => pagesOf(key, orientation))
      .flatMap(page => page())
      .filter(({shapes}) => shapes?.some(({text}) => text === 'X'));
    const overshootsPt = diagrams.flatMap(({shapes}) => {
      const {minX, maxX, minY, maxY} = boundsOf(pointsOf(shapes[0].d));
      return shapes.filter(isOutline).flatMap(horse => {
        const [x, y, deg, scale] = numbersIn(horse.transform);
        const {transform: head} = horse.shapes.find(part => part.transform);
        return [head, ...horse.shapes.map(({d}) => d).filter(Boolean)]
          .flatMap((d, index) => pointsOf(d).slice(0, index ? undefined : 1))
          .map(mm =>
            placePoint(
              {x: mm.x * scale, y: mm.y * scale},
              {x, y, rotationDeg: -deg},
            ),
          )
          .map(at =>
            Math.max(minX - at.x, at.x - maxX, minY - at.y, at.y - maxY),
          );
      });
    });
    expect(overshootsPt.length).toBeGreaterThan(0);
    expect(Math.max(...overshootsPt)).toBeLessThan(0.5);
  },
);

import sortBy from 'lodash/sortBy';
import {LIMITS} from '../../constants/limits';
import {kindOf} from './catalogue';

// A label may hold more than a number: "4b", or "1/7" for a fence jumped twice.
const NUMBER = /\d+/g;

const numbersOf = obstacle =>
  kindOf(obstacle).numbered
    ? (obstacle.label.match(NUMBER) ?? []).map(Number)
    : [];

export const nextLabel = obstacles =>
  String(Math.max(0, ...obstacles.flatMap(numbersOf)) + 1).slice(
    0,
    LIMITS.obstacleLabelChars,
  );

/** Later fences move up into the numbers that a removed fence has left free. */
export const closeNumberGap = (obstacles, removed) => {
  const used = obstacles.flatMap(numbersOf);
  const freed = [...new Set(numbersOf(removed))].filter(
    number => number > 0 && !used.includes(number),
  );
  const movedUp = digits => {
    const places = freed.filter(number => number < Number(digits)).length;
    return places ? String(digits - places) : digits;
  };
  return obstacles.map(obstacle =>
    numbersOf(obstacle).length
      ? {...obstacle, label: obstacle.label.replace(NUMBER, movedUp)}
      : obstacle,
  );
};

/** One label for each jumping effort: a combination labelled 4 reads 4a, 4b. */
export const effortLabels = obstacle => {
  const {effortsY} = kindOf(obstacle);
  if (!obstacle.label) {
    return [];
  }
  return effortsY.length > 1 && /\d$/.test(obstacle.label)
    ? effortsY.map((_, index) => obstacle.label + 'abc'[index])
    : [obstacle.label];
};

export const fenceCount = course =>
  course.obstacles.filter(obstacle => kindOf(obstacle).numbered).length;

/** Start, the fences by number, the finish, then whatever has no number. */
export const inJumpingOrder = obstacles =>
  sortBy(obstacles, [
    obstacle =>
      ({start: -1, finish: 1e4})[kindOf(obstacle).mark] ??
      numbersOf(obstacle)[0] ??
      Infinity,
    'label',
  ]);

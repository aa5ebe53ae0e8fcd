import {totalMinutes} from '../plans/exercises';
import {linkedIdsOf} from './links';

const DETAILS = {
  course: ({arenaWidthM, arenaLengthM}) => ({
    arena: `${arenaWidthM}x${arenaLengthM}`,
  }),
  routine: ({arena, totalSec}) => ({arena, totalSec}),
  plan: plan => ({
    minutes: totalMinutes(plan.exercises),
    linkedIds: linkedIdsOf(plan),
  }),
};

/** What the Library lists and filters, without opening the item. */
export const rowOf = item => {
  const {id, kind, title, goal, level, focus, updatedAt} = item;
  return {
    id,
    kind,
    title,
    goal,
    level,
    focus,
    updatedAt,
    ...DETAILS[kind](item),
  };
};

// Dated after any real edit, so that it heads the list.
export const damagedRow = id => ({id, damaged: true, updatedAt: '9999'});

const newestFirst = (a, b) => {
  if (a.updatedAt === b.updatedAt) {
    return a.id < b.id ? -1 : 1;
  }
  return a.updatedAt > b.updatedAt ? -1 : 1;
};

export const mergeRows = (rows, changedRows) => {
  const changedIds = new Set(changedRows.map(({id}) => id));
  return [...changedRows, ...rows.filter(({id}) => !changedIds.has(id))].sort(
    newestFirst,
  );
};

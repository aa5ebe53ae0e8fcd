import {formatClock} from '../../core/typedValues';
import {formatArena, formatDay} from '../../i18n/formats';

/** A library row's three lines of text. */
export const describeRow = (row, t) => {
  if (row.damaged) {
    return {
      title: t('library.damagedTitle'),
      goal: t('library.damagedBody'),
      facts: '',
    };
  }
  const facts = [
    row.arena && formatArena(row.arena),
    row.kind === 'routine' && formatClock(row.totalSec),
    row.kind === 'plan' && t('common.minutes', {value: row.minutes}),
    formatDay(row.updatedAt),
  ];
  return {
    title: row.title,
    goal: row.goal,
    kind: t(`kinds.${row.kind}`),
    facts: facts.filter(Boolean).join(' · '),
  };
};

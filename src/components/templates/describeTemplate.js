import {totalMinutes} from '../../core/plans';
import {describeLevelAndFocus} from '../plan/describeLevelAndFocus';

export const describeTemplate = (template, t) => ({
  title: t(template.titleKey),
  goal: t(template.goalKey),
  tags: describeLevelAndFocus(template, t),
  size: [
    t('common.minutes', {value: totalMinutes(template.exercises)}),
    t('plan.exerciseCount', {count: template.exercises.length}),
  ].join(' · '),
});

import uniq from 'lodash/uniq';
import {kindOf} from './catalogue';

// `t` is i18next's. A dot parts facts that each stand alone, in any language.
const listed = facts => facts.filter(Boolean).join(' · ');

// German and Swedish have a word for each gait's stride, and none for all.
const strideText = ({gait, strides}, t) =>
  strides ? t(`course.strideCounts.${gait}`, {count: strides}) : '';

/** What a line may say on the plan, from the fullest to the shortest. */
export const lineCaptions = (line, t) => {
  const facts = [
    t('common.metres', {value: line.lengthM}),
    strideText(line, t),
  ];
  return uniq([listed(facts), ...facts.reverse()]).filter(Boolean);
};

export const lineFacts = (line, t) =>
  listed([t(`gaits.${line.gait}`), strideText(line, t)]);

/** The measure that sets a library entry apart: its spacing, its spread, or else its width. */
export const kindMeasure = ({spacingM, spreadM, parts}, t) => {
  if (spacingM) {
    const gaps = [...new Set(spacingM)].map(value =>
      t('common.number', {value}),
    );
    return t('course.spacing', {value: gaps.join(' / ')});
  }
  return spreadM
    ? t('course.spread', {value: spreadM})
    : t('course.wide', {value: parts.at(-1).widthM});
};

export const obstacleFacts = (obstacle, t) =>
  listed([
    obstacle.label &&
      !kindOf(obstacle).mark &&
      t('course.obstacleNumber', {label: obstacle.label}),
    obstacle.heightCm && t('course.centimetres', {value: obstacle.heightCm}),
    kindMeasure(kindOf(obstacle), t),
  ]);

import {kindOf} from './catalogue';

// `t` is i18next's. A dot parts facts that each stand alone, in any language.
const listed = facts => facts.filter(Boolean).join(' · ');

export const strideText = ({strides}, t) =>
  strides ? t('course.strideCount', {count: strides}) : '';

export const lineCaption = (line, t) =>
  listed([t('common.metres', {value: line.lengthM}), strideText(line, t)]);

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

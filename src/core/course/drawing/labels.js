import {planColours as plan} from '../../../constants/courseTheme';
import {pillPath} from '../../drawing/paths';
import {centredText} from '../../drawing/shapes';
import {labelSizePx} from '../labels';

/** Fence numbers: white on dark discs. Each label is {text, x, y}. */
export const labelShapes = (labels, pxPerM, fill = plan.ink) => {
  const sized = labels.map(label => ({
    ...label,
    ...labelSizePx(label.text, pxPerM),
  }));
  const d = sized.map(each => pillPath(each, each.widthPx, each.heightPx));
  return [
    ...(labels.length ? [{type: 'path', d: d.join(''), fill}] : []),
    ...sized.map(each => centredText(each.text, each, each.fontPx, plan.paper)),
  ];
};

import isEqual from 'lodash/isEqual';
import {memo} from 'react';
import {Circle, G, Path, Rect, Text} from 'react-native-svg';

const ELEMENTS = {circle: Circle, group: G, path: Path, rect: Rect, text: Text};

const toElement = ({type, shapes, text, ...attributes}, index) => {
  const Element = ELEMENTS[type];
  return (
    <Element key={index} {...attributes}>
      {shapes ? <Shapes shapes={shapes} /> : text}
    </Element>
  );
};

/** Draws shapes from `core/drawing` inside an Svg, redrawing only the groups that changed. */
export const Shapes = memo(({shapes}) => shapes.map(toElement), isEqual);

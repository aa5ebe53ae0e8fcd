import {useDerivedValue} from 'react-native-reanimated';

/**
 * The placing called `name` in a shared value that holds `places`, as text. Reanimated takes any
 * new object for a change but compares text, so whatever stands still costs nothing.
 */
export const usePlacing = (drawing, name) =>
  useDerivedValue(() => {
    const {x, y, deg = 0, length = 1} = drawing.value.places[name];
    return `${Math.round(x * 10)} ${Math.round(y * 10)} ${Math.round(deg * 10)} ${Math.round(length * 100)}`;
  });

/** The one form of transform that animates on phones as well as in browsers. */
export function transformOf(placing) {
  'worklet';
  const values = placing.split(' ');
  return [
    {translateX: values[0] / 10},
    {translateY: values[1] / 10},
    {rotate: `${values[2] / 10}deg`},
    {scaleY: values[3] / 100},
  ];
}

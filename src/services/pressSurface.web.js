import {unstable_createElement} from 'react-native';
import './pressSurface.css';

// Pressable runs script and redraws at every hover, focus and press; a button needs neither.
// It has no `onLayout`: put a View round a control to measure it.
export const PressSurface = ({onPress, ...rest}) =>
  unstable_createElement('button', {type: 'button', onClick: onPress, ...rest});

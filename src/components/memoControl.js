import {memo} from 'react';
import {useSteady} from '../hooks/useSteady';

/** Like `memo`, but a new `onPress` is no reason to redraw. */
export const memoControl = Control => {
  const Kept = memo(Control);
  return ({onPress, ...rest}) => (
    <Kept onPress={useSteady(onPress)} {...rest} />
  );
};

import {useCallback, useState} from 'react';

/** A view's size, null until it is laid out, and the `onLayout` that measures it. */
export const useSize = () => {
  const [size, setSize] = useState(null);
  const onLayout = useCallback(({nativeEvent: {layout}}) => {
    // A screen under another one measures nothing in a browser.
    if (layout.width > 0 && layout.height > 0) {
      setSize({widthPx: layout.width, heightPx: layout.height});
    }
  }, []);
  return [size, onLayout];
};

import {startTransition, useRef, useState} from 'react';
import {coversRows, rowWindow} from '../core/library';

const UNMEASURED = {scrollPx: 0, viewPx: 530};
const SPARE_PX = 400;

/**
 * Which equally high rows to draw, and `follow({scrollPx, viewPx})` to keep them round the view.
 * Rows that are not yet in view are drawn between frames.
 */
export const useRowWindow = rowPx => {
  const [drawn, setDrawn] = useState(() => rowWindow({...UNMEASURED, rowPx}));
  const last = useRef({view: UNMEASURED, wanted: drawn});

  const follow = change => {
    const view = {...last.current.view, ...change, rowPx};
    const wanted = rowWindow({...view, sparePx: SPARE_PX});
    if (!coversRows(drawn, rowWindow(view))) {
      setDrawn(wanted);
    } else if (!coversRows(last.current.wanted, wanted)) {
      startTransition(() => setDrawn(wanted));
    }
    last.current = {view, wanted};
  };
  return [drawn, follow];
};

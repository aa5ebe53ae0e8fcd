import {useRef} from 'react';
import {useDocument, useDocumentActions} from './useDocument';

// A pause this long starts a new undo step.
const BURST_MS = 2000;

/** Props that bind an input to a text field of the open item. */
export const useTextOfDocument = name => {
  const value = useDocument(item => item[name]);
  const {edit} = useDocumentActions();
  const burst = useRef({startMs: 0, lastMs: 0}).current;

  const onChangeText = text => {
    const nowMs = Date.now();
    if (nowMs - burst.lastMs > BURST_MS) {
      burst.startMs = nowMs;
    }
    burst.lastMs = nowMs;
    edit(item => ({...item, [name]: text}), {
      mergeKey: `${name} ${burst.startMs}`,
    });
  };

  return {value, onChangeText};
};

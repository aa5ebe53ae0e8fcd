import {useEffect, useRef, useState} from 'react';
import {hideToast, showToast, useToastStore} from '../stores/toastStore';
import {useSteady} from './useSteady';
import {useTranslation} from './useTranslation';

// A small file is out before the second half of a double tap lands.
const DOUBLE_TAP_MS = 700;

/**
 * Runs one export at a time. `prepare(onProgress)` makes the files and gives the function
 * that shares them, or nothing. `progress` runs from 0 to 1 meanwhile, and is otherwise null.
 */
export const useExport = prepare => {
  const {t} = useTranslation();
  const [progress, setProgress] = useState(null);
  const prepareNow = useSteady(prepare);
  const run = useRef({isOpen: true, readyAtMs: 0, retry: null}).current;

  useEffect(() => {
    run.isOpen = true;
    return () => {
      run.isOpen = false;
      withdrawRetry(run);
    };
  }, [run]);

  const showProgress = share => {
    if (!run.isOpen) {
      throw new Error('The screen was left.');
    }
    setProgress(share);
  };

  const start = async () => {
    const startMs = globalThis.performance.now();
    if (startMs < run.readyAtMs) {
      return;
    }
    run.readyAtMs = Infinity;
    withdrawRetry(run);
    try {
      showProgress(0);
      const share = await prepareNow(showProgress);
      showProgress(null);
      await share?.();
      run.readyAtMs = startMs + DOUBLE_TAP_MS;
    } catch {
      run.readyAtMs = 0;
      if (run.isOpen) {
        setProgress(null);
        run.retry = {label: t('common.retry'), onPress: start};
        showToast(t('export.failed'), run.retry);
      }
    }
  };

  return {start, progress};
};

const withdrawRetry = ({retry}) => {
  if (retry && useToastStore.getState().toast?.action === retry) {
    hideToast();
  }
};

import {useIsFocused} from '@react-navigation/native';
import {useDeferredValue} from 'react';
import {LaggingTranslation} from '../hooks/useTranslation';
import {CrashBoundary} from './CrashBoundary';

/** A tab out of view is drawn, and changes language, only after the one in view. */
export const TabPage = ({children}) => {
  const isInView = useIsFocused();
  const isDue = useDeferredValue(true, isInView);
  return (
    (isInView || isDue) && (
      <LaggingTranslation lags={!isInView}>
        <CrashBoundary>{children}</CrashBoundary>
      </LaggingTranslation>
    )
  );
};

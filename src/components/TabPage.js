import {useNavigationState, useRoute} from '@react-navigation/native';
import {Activity} from 'react';
import {CrashBoundary} from './CrashBoundary';

/** A tab out of view is rendered in idle time, and ignores updates until it is shown. */
export const TabPage = ({children}) => {
  const {key} = useRoute();
  const isChosen = useNavigationState(
    ({routes, index}) => routes[index].key === key,
  );
  return (
    <Activity mode={isChosen ? 'visible' : 'hidden'}>
      <CrashBoundary>{children}</CrashBoundary>
    </Activity>
  );
};

import {describeWarning, freestyleWarnings} from '../../../core/routines';
import {useDocument} from '../../../hooks/useDocument';
import {useRoutine} from '../../../hooks/useRoutine';
import {useTranslation} from '../../../hooks/useTranslation';
import {Notice} from '../../Notice';

export const FreestyleWarnings = () => {
  const {t} = useTranslation();
  const routine = useDocument();
  const {ride} = useRoutine();
  return freestyleWarnings(routine, ride.totalSec).map(warning => (
    <Notice
      key={`${warning.code} ${warning.second}`}
      role="status"
      message={describeWarning(warning, routine, t)}
    />
  ));
};

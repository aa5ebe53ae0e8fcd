import {formatClock} from '../../core/typedValues';
import {useShownSec} from '../../hooks/useShownSec';
import {AppText} from '../AppText';

export const TimeGone = ({sec, style}) => (
  <AppText variant="caption" testID="time-gone" style={style}>
    {formatClock(useShownSec(sec, true))}
  </AppText>
);

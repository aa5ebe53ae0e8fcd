import {StyleSheet, View} from 'react-native';
import {type} from '../../constants/theme';
import {formatClock} from '../../core/typedValues';
import {useCountdown} from '../../hooks/useCountdown';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';

/** Runs on past zero: when to move on is the trainer's decision. */
export const Countdown = ({minutes, isRunning}) => {
  const {t} = useTranslation();
  const leftSec = useCountdown(minutes * 60, isRunning);
  const isOver = leftSec < 0;
  return (
    <View accessible role="timer" style={styles.clock}>
      <AppText variant="label">
        {t(isOver ? 'follow.timeOver' : 'follow.timeLeft')}
      </AppText>
      <AppText
        variant="title"
        tone={isOver ? 'warning' : 'ink'}
        style={styles.digits}>
        {`${isOver ? '+' : ''}${formatClock(Math.abs(leftSec))}`}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  clock: {flex: 1},
  digits: {fontVariant: type.figure.fontVariant},
});

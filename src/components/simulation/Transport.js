import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat1 from 'lucide-react-native/icons/repeat-1';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {TOUCH_PX, space} from '../../constants/theme';
import {SPEEDS} from '../../hooks/usePlayback';
import {useTranslation} from '../../hooks/useTranslation';
import {Chip} from '../Chip';
import {IconButton} from '../IconButton';

const mainAction = ({playing, ended, waiting, mode}) => {
  if (playing) {
    return {icon: Pause, name: 'pause'};
  }
  if (ended && mode !== 'loop') {
    return {icon: RotateCcw, name: 'replay'};
  }
  return {icon: Play, name: waiting ? 'reveal' : 'play'};
};

export const Transport = memo(({controls, speed, compact, ...state}) => {
  const {t} = useTranslation();
  const {mode} = state;
  const {icon, name} = mainAction(state);
  const times = t('simulation.times', {value: speed});
  const nextSpeed = SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length];
  return (
    <View style={styles.row}>
      <Chip
        role="button"
        label={t('simulation.speed', {speed: times})}
        text={times}
        selected={speed !== 1}
        onPress={() => controls.setSpeed(nextSpeed)}
        style={styles.speed}
      />
      <View style={styles.middle}>
        <IconButton
          icon={SkipBack}
          label={t('simulation.previous')}
          onPress={controls.previousStep}
        />
        <IconButton
          icon={icon}
          variant="primary"
          sizePx={compact ? 48 : 60}
          label={t(`simulation.${name}`)}
          onPress={controls.togglePlay}
        />
        <IconButton
          icon={SkipForward}
          label={t('simulation.next')}
          onPress={controls.nextStep}
        />
      </View>
      <IconButton
        icon={Repeat1}
        role="switch"
        aria-checked={mode === 'loop'}
        variant={mode === 'loop' ? 'primary' : 'grey'}
        label={t('simulation.loop')}
        onPress={() => controls.toggleMode('loop')}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  middle: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  speed: {width: TOUCH_PX, paddingHorizontal: 0},
});

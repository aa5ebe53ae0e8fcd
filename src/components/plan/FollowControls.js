import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Timer from 'lucide-react-native/icons/timer';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius, space, stageColours} from '../../constants/theme';
import {ColoursContext} from '../../hooks/useColours';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {Countdown} from './Countdown';

// Large enough for a gloved thumb.
const BUTTON_PX = 56;

/** The timer, which once started runs on from one exercise to the next, and the ways on. */
export const FollowControls = ({exercises, index, onGoTo, onFinish}) => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const [isRunning, setIsRunning] = useState(false);
  const next = exercises[index + 1];

  return (
    <ColoursContext value={stageColours}>
      <View style={[styles.panel, {paddingBottom: insets.bottom + space.lg}]}>
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {next ? t('follow.upNext', {name: next.name}) : t('follow.last')}
        </AppText>
        <View style={styles.controls}>
          <Countdown
            key={index}
            minutes={exercises[index].minutes}
            isRunning={isRunning}
          />
          <IconButton
            icon={isRunning ? Pause : Timer}
            sizePx={BUTTON_PX}
            label={t(isRunning ? 'follow.pause' : 'follow.start')}
            onPress={() => setIsRunning(!isRunning)}
          />
          <IconButton
            icon={ChevronLeft}
            sizePx={BUTTON_PX}
            label={t('follow.previous')}
            disabled={index === 0}
            onPress={() => onGoTo(index - 1)}
          />
          <IconButton
            icon={next ? ChevronRight : Check}
            variant="primary"
            sizePx={BUTTON_PX}
            label={t(next ? 'follow.next' : 'follow.finish')}
            onPress={() => (next ? onGoTo(index + 1) : onFinish())}
          />
        </View>
      </View>
    </ColoursContext>
  );
};

const styles = StyleSheet.create({
  panel: {
    gap: space.sm,
    paddingTop: space.lg,
    paddingHorizontal: space.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: stageColours.card,
  },
  controls: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
});

import {memo} from 'react';
import {StyleSheet, Text} from 'react-native';
import {useAnimatedStyle} from 'react-native-reanimated';

import {radius, stageColours, type} from '../../constants/theme';
import {BADGE_PX} from '../../core/playback';
import {useSampled} from '../../hooks/useSampled';
import {MovingView} from './MovingView';

export const LetterBadge = memo(({scene}) => {
  const letter = useSampled(() => {
    'worklet';
    return scene.value.letter.name;
  });
  const dimming = useAnimatedStyle(() => ({
    opacity: scene.value.letter.inView ? 1 : 0.55,
  }));
  return (
    <MovingView
      drawing={scene}
      name="letter"
      widthPx={BADGE_PX}
      heightPx={BADGE_PX}
      style={[styles.badge, dimming]}>
      <Text
        testID="nearest-letter"
        allowFontScaling={false}
        style={styles.letter}>
        {letter}
      </Text>
    </MovingView>
  );
});

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: stageColours.ink,
  },
  letter: {...type.strong, color: stageColours.ground},
});

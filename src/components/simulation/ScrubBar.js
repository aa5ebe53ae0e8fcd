import Slider from '@react-native-community/slider';
import {useEffect, useRef, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {TOUCH_PX, space} from '../../constants/theme';
import {formatClock} from '../../core/typedValues';
import {useShownSec} from '../../hooks/useShownSec';
import {useSize} from '../../hooks/useSize';
import {useTranslation} from '../../hooks/useTranslation';
import {preventFlings} from '../../services/canvasHost';
import {AppText} from '../AppText';
import {TimeGone} from './TimeGone';
import {THUMB_PX, Timeline} from './Timeline';

// The unseen thumb need only stay under the drawn one, and each move of it is a render.
const SLIDER_STOPS = 50;
// Left to itself, Android's slider has 128 positions, and the horse would jump between them.
const ANDROID_POSITIONS = 1000;
// How far inside its box each slider's travel begins.
const SLIDER_INSET_PX = Platform.select({
  ios: 0,
  android: 16,
  web: THUMB_PX / 2,
});

/** The slider takes the touches unseen; the timeline under it moves without React. */
export const ScrubBar = ({routine, ride, playback}) => {
  const {t} = useTranslation();
  const [size, onLayout] = useSize();
  const bar = useRef(null);
  useEffect(() => preventFlings(bar.current), []);
  const {sec, playing, mode, controls} = playback;
  const shownSec = useShownSec(
    sec,
    playing,
    Math.ceil(ride.totalSec / SLIDER_STOPS),
  );
  // In a browser the slider reports a new `value` as a move, which would fight the finger.
  const [grabbedSec, setGrabbedSec] = useState(null);
  const [time, total] = [shownSec, ride.totalSec].map(formatClock);
  const label = t('simulation.position');
  const valueText = t('simulation.timeOfTotal', {time, total});
  const clock = [styles.clock, {minWidth: total.length * 8}];
  return (
    <View style={styles.row}>
      <TimeGone sec={sec} style={clock} />
      <View ref={bar} style={styles.bar} onLayout={onLayout}>
        {size && (
          <Timeline
            routine={routine}
            ride={ride}
            sec={sec}
            widthPx={size.widthPx}
            hidesAhead={mode === 'rehearse'}
          />
        )}
        <Slider
          // The native slider is no View, so it knows only the accessibility props.
          accessibilityLabel={label}
          accessibilityValue={{text: valueText}}
          aria-valuemin={0}
          aria-valuemax={ride.totalSec}
          aria-valuenow={Math.floor(shownSec)}
          aria-valuetext={valueText}
          tapToSeek
          step={
            Platform.OS === 'android' ? ride.totalSec / ANDROID_POSITIONS : 0
          }
          maximumValue={ride.totalSec}
          value={grabbedSec ?? shownSec}
          onSlidingStart={() => {
            setGrabbedSec(shownSec);
            controls.startScrub();
          }}
          onValueChange={controls.scrubTo}
          onSlidingComplete={toSec => {
            setGrabbedSec(null);
            controls.endScrub(toSec);
          }}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor="transparent"
          style={styles.slider}
        />
      </View>
      <AppText variant="caption" tone="muted" testID="time-total" style={clock}>
        {total}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  // Left to itself, a browser reads a long drag to the right as "back".
  bar: {flex: 1, height: TOUCH_PX, touchAction: 'none'},
  slider: {
    height: TOUCH_PX,
    marginHorizontal: THUMB_PX / 2 - SLIDER_INSET_PX,
    // A clear thumb keeps its shadow on iOS, and a view fainter than 0.01 takes no touches.
    opacity: 0.02,
  },
  clock: {fontVariant: ['tabular-nums']},
});

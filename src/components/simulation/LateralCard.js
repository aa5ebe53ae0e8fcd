import {StyleSheet, View} from 'react-native';
import {useDerivedValue} from 'react-native-reanimated';
import {radius, space, stageColours} from '../../constants/theme';
import {lateralAt} from '../../core/dressage';
import {readerOf} from '../../core/playback';
import {useSampled} from '../../hooks/useSampled';
import {useTranslation} from '../../hooks/useTranslation';
import {HeadOn} from './HeadOn';
import {SmallFigures, SmallLabel} from './SmallFigures';

/** Angle, bend and tracks as measured from the pose, over a head-on view of the legs. */
export const LateralCard = ({ride, sec, playing, stepIndex, box}) => {
  const {t} = useTranslation();
  const {visibleSec, gait} = ride.steps[stepIndex];
  const measuredSec = useDerivedValue(() =>
    Math.max(playing ? Math.floor(sec.value) : sec.value, visibleSec),
  );
  const readRide = readerOf(ride);
  // As text, so that React hears nothing while the figures hold.
  const measured = useSampled(() => {
    'worklet';
    const lateral = lateralAt(readRide(), measuredSec.value);
    return (
      lateral &&
      JSON.stringify({
        key: lateral.key,
        side: lateral.side,
        angleDeg: Math.round(lateral.angleDeg),
        bendDeg: Math.round(lateral.bendDeg),
        tracks: lateral.tracks,
      })
    );
  });
  if (!measured) {
    return null;
  }
  const measures = JSON.parse(measured);
  const {key, side} = measures;
  const {leftPx, widthPx, headOnPx, isFlat} = box;
  return (
    <View
      style={[
        styles.card,
        isFlat && styles.flat,
        {left: leftPx, width: widthPx},
      ]}>
      <View style={isFlat ? styles.lines : styles.stack}>
        <SmallFigures
          measures={measures}
          variant={isFlat ? 'control' : 'strong'}
          style={isFlat && styles.line}
        />
      </View>
      <View accessible role="img" aria-label={t('simulation.headOn')}>
        {!isFlat && <SmallLabel>{t('simulation.headOn')}</SmallLabel>}
        <HeadOn
          {...{ride, sec, side, gait}}
          lateralKey={key}
          widthPx={headOnPx}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    top: space.sm,
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.field,
    backgroundColor: stageColours.control,
  },
  flat: {flexDirection: 'row', alignItems: 'center', maxWidth: 200},
  stack: {gap: space.xs},
  lines: {flex: 1, gap: space.xs},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
});

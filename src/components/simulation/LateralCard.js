import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radius, space, stageColours} from '../../constants/theme';
import {lateralAt} from '../../core/dressage';
import {useShownSec} from '../../hooks/useShownSec';
import {AppText} from '../AppText';
import {HeadOn} from './HeadOn';

// Less than this is flexion at the poll, not bend through the body.
const STRAIGHT_DEG = 5;
const PADDING_PX = 8;

export const lateralCardPx = ({widthPx, heightPx}) =>
  Math.min(widthPx, heightPx) > 600 ? 136 : 88;

/** Angle, bend and tracks as measured from the pose, over a head-on view of the legs. */
export const LateralCard = ({ride, sec, playing, stepIndex, size, style}) => {
  const {t} = useTranslation();
  const {startSec, gait} = ride.steps[stepIndex];
  const lateral = lateralAt(
    ride,
    Math.max(useShownSec(sec, playing), startSec),
  );
  if (!lateral) {
    return null;
  }
  const {key, side, angleDeg, bendDeg, tracks} = lateral;
  const figures = {
    angle: t('simulation.degrees', {value: Math.round(Math.abs(angleDeg))}),
    bend: t(
      `simulation.bends.${Math.abs(bendDeg) < STRAIGHT_DEG ? 'none' : side}`,
    ),
    tracks,
  };
  const widthPx = lateralCardPx(size);
  return (
    <View style={[styles.card, {width: widthPx}, style]}>
      {Object.entries(figures).map(([name, value]) => (
        <View key={name} accessible>
          <AppText variant="label" numberOfLines={1} style={styles.label}>
            {t(`simulation.${name}`)}
          </AppText>
          <AppText
            variant="strong"
            numberOfLines={1}
            testID={`lateral-${name}`}>
            {value}
          </AppText>
        </View>
      ))}
      <View accessible role="img" aria-label={t('simulation.headOn')}>
        <AppText variant="label" numberOfLines={1} style={styles.label}>
          {t('simulation.headOn')}
        </AppText>
        <HeadOn
          {...{ride, sec, side, gait}}
          lateralKey={key}
          widthPx={widthPx - 2 * PADDING_PX}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    padding: PADDING_PX,
    borderRadius: radius.field,
    backgroundColor: stageColours.control,
  },
  label: {fontSize: 10, letterSpacing: 0.3},
});

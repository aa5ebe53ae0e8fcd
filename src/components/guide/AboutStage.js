import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import {movementName} from '../../core/routines';
import {useLoopSec} from '../../hooks/useLoopSec';
import {HoofLegend} from '../simulation';
import {LateralCard} from '../simulation/LateralCard';
import {LoopingHorse} from './LoopingHorse';

/** The horse with its hoof lines, its measures and the judge's view of its legs. */
export const AboutStage = ({demonstration, phase, size}) => {
  const {t} = useTranslation();
  const {key, side, ride, pose} = demonstration;
  const sec = useLoopSec(demonstration, phase);
  // The card stands behind the wall, if there is one, and else where the horse is heading.
  const isLeftHalf = pose.x < 10;
  return (
    <View>
      <LoopingHorse
        {...{demonstration, sec, size}}
        alongM={4.3}
        dropM={0.05}
        label={t('guide.picture', {movement: movementName(key, side, t)})}
      />
      <LateralCard
        {...{ride, sec, size}}
        stepIndex={0}
        playing
        style={[styles.card, isLeftHalf ? styles.left : styles.right]}
      />
      <HoofLegend style={styles.legend} />
    </View>
  );
};

const styles = StyleSheet.create({
  card: {position: 'absolute', top: space.sm},
  left: {left: space.lg},
  right: {right: space.lg},
  legend: {position: 'absolute', bottom: space.sm, alignSelf: 'center'},
});

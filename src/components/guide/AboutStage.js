import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import {arenaSize} from '../../core/dressage';
import {movementName} from '../../core/routines';
import {useLoopSec} from '../../hooks/useLoopSec';
import {LateralCard} from '../simulation';
import {LoopingHorse} from './LoopingHorse';

// Away from the card.
const SHIFT_PX = 16;

/** The horse with its hoof lines, its measures and the judge's view of its legs. */
export const AboutStage = ({demonstration, phase, size}) => {
  const {t} = useTranslation();
  const {key, side, ride, pose} = demonstration;
  const sec = useLoopSec(demonstration, phase);
  // The card stands behind the wall, if there is one, and else where the horse is heading.
  const isLeftHalf = pose.x < arenaSize(ride.arena).widthM / 2;
  return (
    <View>
      <LoopingHorse
        {...{demonstration, sec, size}}
        alongM={4.3}
        shiftPx={isLeftHalf ? SHIFT_PX : -SHIFT_PX}
        label={t('guide.picture', {movement: movementName(key, side, t)})}
      />
      <LateralCard
        {...{ride, sec, size}}
        stepIndex={0}
        playing
        style={[styles.card, isLeftHalf ? styles.left : styles.right]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  card: {position: 'absolute', top: space.sm},
  left: {left: space.lg},
  right: {right: space.lg},
});

import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {palettes} from '../../constants/stageTheme';
import {SIDES} from '../../constants/enumerations';
import {space} from '../../constants/theme';
import {aidShapes, insideOf} from '../../core/guide';
import {movementName} from '../../core/routines';
import {useLoopSec} from '../../hooks/useLoopSec';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';
import {LoopingHorse} from './LoopingHorse';

/** The horse with the rider's aids marked on it, and which side is the inside. */
export const AidsStage = ({demonstration, phase, size, chosen}) => {
  const {t} = useTranslation();
  const {key, side} = demonstration;
  const sec = useLoopSec(demonstration, phase);
  const overlay = useMemo(
    () => aidShapes(demonstration, palettes.stage, chosen),
    [demonstration, chosen],
  );
  return (
    <View>
      <LoopingHorse
        {...{demonstration, sec, size, overlay}}
        alongM={3.6}
        dropM={0.48}
        showsLine={false}
        label={t('guide.picture', {movement: movementName(key, side, t)})}
      />
      {SIDES.map(edge => (
        <View
          key={edge}
          accessible
          testID={`edge-${edge}`}
          style={[styles.edge, styles[edge]]}>
          <AppText variant="label">{t(`guide.sides.${edge}`)}</AppText>
          <AppText variant="strong">
            {t(
              edge === insideOf(demonstration)
                ? 'guide.inside'
                : 'guide.outside',
            )}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  edge: {position: 'absolute', bottom: space.md},
  left: {left: space.lg},
  right: {right: space.lg, alignItems: 'flex-end'},
});

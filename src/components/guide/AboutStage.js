import {StyleSheet, View} from 'react-native';
import {radius, space, stageColours} from '../../constants/theme';
import {lateralFigures} from '../../core/playback';
import {movementName} from '../../core/routines';
import {useLoopSec} from '../../hooks/useLoopSec';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';
import {Figures} from '../Figures';
import {HeadOn} from '../simulation';
import {LoopingHorse} from './LoopingHorse';

const HEAD_ON_SHARE_OF_HEIGHT = 0.25;

/** The horse with its hoof lines, its measures and the judge's view of its legs. */
export const AboutStage = ({demonstration, phase, size}) => {
  const {t} = useTranslation();
  const {key, side, gait, ride, measures, openSide} = demonstration;
  const sec = useLoopSec(demonstration, phase);
  const [figuresEdge, headOnEdge] =
    openSide === 'left'
      ? [styles.left, styles.right]
      : [styles.right, styles.left];
  return (
    <View>
      <LoopingHorse
        {...{demonstration, sec, size}}
        alongM={4.3}
        shiftM={openSide === 'left' ? -0.2 : 0.2}
        label={t('guide.picture', {movement: movementName(key, side, t)})}
      />
      <Figures
        figures={Object.entries(lateralFigures(measures, t)).map(
          ([name, value]) => ({
            label: t(`simulation.${name}`),
            value,
            testID: `lateral-${name}`,
          }),
        )}
        style={[styles.figures, figuresEdge]}
      />
      <View
        accessible
        role="img"
        aria-label={t('simulation.headOn')}
        style={[styles.headOn, headOnEdge]}>
        <AppText variant="label">{t('simulation.headOn')}</AppText>
        <HeadOn
          {...{ride, sec, gait}}
          lateralKey={key}
          side={measures.side}
          widthPx={Math.round(size.heightPx * HEAD_ON_SHARE_OF_HEIGHT)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  figures: {
    position: 'absolute',
    bottom: space.md,
    flexDirection: 'column',
    paddingHorizontal: space.xs,
  },
  headOn: {
    position: 'absolute',
    top: space.md,
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.field,
    backgroundColor: stageColours.control,
  },
  left: {left: space.md},
  right: {right: space.md},
});

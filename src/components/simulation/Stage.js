import {StyleSheet, View} from 'react-native';
import {radius, space} from '../../constants/theme';
import {arenaSize} from '../../core/dressage';
import {useSize} from '../../hooks/useSize';
import {ArenaView} from './ArenaView';
import {CloseUp} from './CloseUp';
import {HoofLegend} from './HoofLegend';
import {LateralCard, lateralCardPx} from './LateralCard';

const LETTERS_PX = 52;
const MOST_ARENA_SHARE = 0.44;

/** The arena, the close-up or both, with the figures of lateral work beside them. */
export const Stage = ({routine, ride, playback, view, seenFrom}) => {
  const [size, onLayout] = useSize();
  const {sec, playing, stepIndex, mode} = playback;
  if (!size) {
    return <View style={styles.stage} onLayout={onLayout} />;
  }
  const {widthPx, heightPx} = size;
  const {widthM, lengthM} = arenaSize(ride.arena);
  const showsAhead = mode !== 'rehearse';
  const naturalPx =
    ((heightPx - LETTERS_PX) * (widthM + 2)) / lengthM + LETTERS_PX;
  const cardPx = lateralCardPx(size);
  // The arena keeps its place when the card comes and goes, so room is left for it throughout.
  const besideCardPx = ride.steps.some(step => step.lateral)
    ? cardPx + space.sm
    : 0;
  const arenaPx = Math.min(
    naturalPx,
    view === 'both' ? widthPx * MOST_ARENA_SHARE : widthPx - besideCardPx,
  );
  const arenaLeftPx =
    view === 'both' ? 0 : Math.max((widthPx - arenaPx) / 2, besideCardPx);
  const closeUpLeftPx = {both: arenaPx, closeUp: space.sm, arena: 0}[view];

  return (
    <View style={styles.stage} onLayout={onLayout}>
      {view !== 'closeUp' && (
        <View style={[styles.layer, {left: arenaLeftPx}]}>
          <ArenaView
            {...{routine, ride, sec, stepIndex, seenFrom, showsAhead, heightPx}}
            widthPx={arenaPx}
          />
        </View>
      )}
      {view !== 'arena' && (
        <View
          testID="close-up"
          style={[styles.layer, styles.framed, {left: closeUpLeftPx}]}>
          <CloseUp
            {...{ride, sec, seenFrom}}
            widthPx={widthPx - closeUpLeftPx - space.sm}
            heightPx={heightPx - space.sm}
            showsLine={showsAhead}
            shiftPx={besideCardPx / 4}
          />
          <HoofLegend style={styles.legend} />
        </View>
      )}
      {ride.steps[stepIndex].lateral && (
        <LateralCard
          {...{ride, sec, playing, stepIndex, size}}
          style={[
            styles.layer,
            {left: closeUpLeftPx + space.sm, top: space.sm},
          ]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stage: {flex: 1},
  layer: {position: 'absolute'},
  framed: {overflow: 'hidden', borderRadius: radius.card},
  legend: {
    position: 'absolute',
    bottom: space.sm,
    alignSelf: 'center',
    maxWidth: '96%',
  },
});

import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space} from '../../constants/theme';
import {salutesOf, stageLayout} from '../../core/playback';
import {useSize} from '../../hooks/useSize';
import {ArenaView} from './ArenaView';
import {CloseUp} from './CloseUp';
import {HoofLegend} from './HoofLegend';
import {LateralCard} from './LateralCard';

/** The arena, the close-up or both, with the figures of lateral work beside them. */
export const Stage = ({routine, ride, playback, view, seenFrom}) => {
  const [size, onLayout] = useSize();
  const {arena, closeUp, card} = useMemo(
    () => (size ? stageLayout(ride, view, size) : {}),
    [ride, view, size],
  );
  const salutes = useMemo(() => salutesOf(routine, ride), [routine, ride]);
  const {sec, playing, stepIndex, mode} = playback;
  const showsAhead = mode !== 'rehearse';
  return (
    <View testID="stage" style={styles.stage} onLayout={onLayout}>
      {arena && (
        <View style={[styles.layer, {left: arena.leftPx}]}>
          <ArenaView
            {...{routine, ride, sec, stepIndex, seenFrom, showsAhead}}
            widthPx={arena.widthPx}
            heightPx={size.heightPx}
          />
        </View>
      )}
      {closeUp && (
        <View
          testID="close-up"
          style={[styles.layer, styles.framed, {left: closeUp.leftPx}]}>
          <CloseUp
            {...{ride, sec, seenFrom, salutes}}
            widthPx={closeUp.widthPx}
            heightPx={closeUp.heightPx}
            covered={closeUp.covered}
            showsLine={showsAhead}
          />
          <View
            style={[styles.legend, {left: closeUp.legendLeftPx + space.sm}]}>
            <HoofLegend />
          </View>
        </View>
      )}
      {card && ride.steps[stepIndex].lateral && (
        <LateralCard {...{ride, sec, playing, stepIndex}} box={card} />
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
    right: space.sm,
    alignItems: 'center',
  },
});

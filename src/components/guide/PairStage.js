import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import {HalfStage} from './HalfStage';

/** Two `horses` in step, each `{demonstration, label, heading}`. */
export const PairStage = ({horses, phase, size}) => {
  const widthPx = Math.floor((size.widthPx - 2 * space.lg - space.sm) / 2);
  return (
    <View style={styles.pair}>
      {horses.map(({demonstration, label, heading}, index) => (
        <View key={index} style={[styles.column, {width: widthPx}]}>
          {heading}
          <HalfStage
            key={demonstration.id}
            {...{demonstration, phase, label}}
            size={{widthPx, heightPx: size.heightPx}}
            testID={`horse-${index + 1}`}
          />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', justifyContent: 'center', gap: space.sm},
  column: {justifyContent: 'space-between', gap: 6},
});

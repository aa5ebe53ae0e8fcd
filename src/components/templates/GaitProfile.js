import {StyleSheet, View} from 'react-native';
import {colours} from '../../constants/theme';

// Height tells the gaits apart without colour.
const HEIGHT_PX = {walk: 6, trot: 13, canter: 20};

/** The shape of a lesson: one block per exercise, as wide as it is long. */
export const GaitProfile = ({exercises, style}) => (
  <View aria-hidden style={[styles.profile, style]}>
    {exercises.map(({gait, minutes}, index) => (
      <View
        key={index}
        style={[
          styles.block,
          {
            flex: minutes,
            height: HEIGHT_PX[gait],
            backgroundColor: colours.gait[gait],
          },
        ]}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  profile: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    height: HEIGHT_PX.canter,
  },
  block: {borderRadius: 2},
});

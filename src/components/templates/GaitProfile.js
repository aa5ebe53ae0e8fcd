import mapValues from 'lodash/mapValues';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {colours} from '../../constants/theme';

// Height tells the gaits apart without colour.
const HEIGHT_PX = {walk: 6, trot: 13, canter: 20};

const Block = memo(({gait, minutes}) => (
  <View style={[styles[gait], {flexGrow: minutes}]} />
));

/** The shape of a lesson: one block per exercise, as wide as it is long. */
export const GaitProfile = ({exercises, style}) => (
  <View aria-hidden style={[styles.profile, style]}>
    {exercises.map(({gait, minutes}, index) => (
      <Block key={index} gait={gait} minutes={minutes} />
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
  ...mapValues(HEIGHT_PX, (height, gait) => ({
    height,
    borderRadius: 2,
    backgroundColor: colours.gait[gait],
  })),
});

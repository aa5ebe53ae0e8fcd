import {StyleSheet, View} from 'react-native';
import {space} from '../constants/theme';
import {AppText} from './AppText';

/** `figures` are `{label, value, tone, testID}`: a small label over a heavy number. */
export const Figures = ({figures, style}) => (
  <View style={[styles.row, style]}>
    {figures.map(({label, value, tone, testID}) => (
      <View key={label} accessible>
        <AppText variant="label">{label}</AppText>
        <AppText variant="figure" tone={tone} testID={testID}>
          {value}
        </AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xxl,
    rowGap: space.xs,
  },
});

import {ScrollView, StyleSheet} from 'react-native';
import {space} from '../../../constants/theme';

/** A row that scrolls sideways. */
export const Strip = props => (
  <ScrollView horizontal contentContainerStyle={styles.row} {...props} />
);

const styles = StyleSheet.create({
  row: {gap: space.sm, paddingHorizontal: space.lg},
});

import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import {AppText} from '../AppText';

/** A heading over a paragraph of `text`, or over `children`. */
export const Passage = ({heading, text, children}) => (
  <View style={styles.passage}>
    <AppText variant="label" tone="accentInk" role="heading" aria-level={2}>
      {heading}
    </AppText>
    {text ? <AppText>{text}</AppText> : children}
  </View>
);

const styles = StyleSheet.create({passage: {gap: space.sm}});

import {StyleSheet, View} from 'react-native';
import {radius, space} from '../constants/theme';
import {useColours} from '../hooks/useColours';

export const Card = ({style, children}) => (
  <View style={[styles.card, {backgroundColor: useColours().card}, style]}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: {gap: space.lg, padding: space.lg, borderRadius: radius.card},
});

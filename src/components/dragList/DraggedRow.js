import {Animated, StyleSheet, View} from 'react-native';
import {colours, radius, shadows, space} from '../../constants/theme';

/** The copy under the finger, and the line where it will land. */
export const DraggedRow = ({drag, children}) => {
  const at = translateY => [styles.floating, {transform: [{translateY}]}];
  return (
    <View aria-hidden style={styles.layer}>
      <Animated.View style={[at(drag.lineY), styles.line]} />
      <Animated.View style={[at(drag.ghostY), styles.card]}>
        {children}
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  floating: {position: 'absolute', left: space.lg, right: space.lg},
  line: {
    top: -5,
    left: space.xs,
    right: space.xs,
    height: 4,
    borderRadius: 2,
    backgroundColor: colours.accent,
  },
  card: {opacity: 0.94, borderRadius: radius.card, boxShadow: shadows.glow},
});

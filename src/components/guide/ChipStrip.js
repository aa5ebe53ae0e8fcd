import {useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import {Chip} from '../Chip';

// Enough of the chip before it to show that the strip scrolls.
const LEAD_IN_PX = 72;

/** One line of `options` that scrolls sideways, and opens with the chosen one in view. */
export const ChipStrip = ({label, options, value, onChange}) => {
  const strip = useRef(null);
  const reveal = ({nativeEvent: {layout}}) =>
    strip.current?.scrollTo({
      x: Math.max(layout.x - LEAD_IN_PX, 0),
      animated: false,
    });
  return (
    <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(option => (
          <View
            key={option.value}
            onLayout={event => option.value === value && reveal(event)}>
            <Chip
              label={option.label}
              selected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', gap: 6, paddingHorizontal: space.lg},
});

import {useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {space, stageColours} from '../../constants/theme';
import {AppText} from '../AppText';
import {Tappable} from '../Tappable';

// Enough of the one before it to show that the strip scrolls.
const LEAD_IN_PX = 72;

/** One line of `options` that scrolls sideways, and opens with the chosen one in view. */
export const TopicStrip = ({label, options, value, onChange}) => {
  const strip = useRef(null);
  const reveal = ({nativeEvent: {layout}}) =>
    strip.current?.scrollTo({
      x: Math.max(layout.x - LEAD_IN_PX, 0),
      animated: false,
    });
  return (
    <ScrollView
      ref={strip}
      horizontal
      style={styles.strip}
      showsHorizontalScrollIndicator={false}>
      <View role="radiogroup" aria-label={label} style={styles.topics}>
        {options.map(option => (
          <View
            key={option.value}
            onLayout={event => option.value === value && reveal(event)}>
            <Tappable
              role="radio"
              label={option.label}
              aria-checked={option.value === value}
              onPress={() => onChange(option.value)}
              style={[styles.topic, option.value === value && styles.chosen]}>
              <AppText
                variant="strong"
                tone={option.value === value ? 'ink' : 'muted'}>
                {option.label}
              </AppText>
            </Tappable>
          </View>
        ))}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: {borderBottomWidth: 1, borderColor: stageColours.hairline},
  topics: {flexDirection: 'row', gap: space.lg, paddingHorizontal: space.lg},
  topic: {
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: stageColours.ground,
  },
  chosen: {borderColor: stageColours.accentInk},
});

import {useCallback, useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {space, stageColours} from '../../constants/theme';
import {AppText} from '../AppText';
import {Tappable} from '../Tappable';

// Enough of the one before it to show that the strip scrolls.
const LEAD_IN_PX = 72;

/** One line of `options` that scrolls sideways, and brings the chosen one into view. */
export const TopicStrip = ({label, options, value, onChange}) => {
  const strip = useRef(null);
  const leftsPx = useRef({});
  const glides = !useReducedMotion();
  const reveal = useCallback((chosen, animated) => {
    if (chosen in leftsPx.current) {
      const x = Math.max(leftsPx.current[chosen] - LEAD_IN_PX, 0);
      strip.current?.scrollTo({x, animated});
    }
  }, []);
  useEffect(() => reveal(value, glides), [reveal, value, glides]);
  const measure = (each, {x, width}) => {
    // A screen under another one measures nothing in a browser.
    if (width) {
      leftsPx.current[each] = x;
      reveal(value, false);
    }
  };

  return (
    <ScrollView
      ref={strip}
      horizontal
      onContentSizeChange={() => reveal(value, false)}
      style={styles.strip}
      showsHorizontalScrollIndicator={false}>
      <View role="radiogroup" aria-label={label} style={styles.topics}>
        {options.map(option => (
          <View
            key={option.value}
            onLayout={({nativeEvent}) =>
              measure(option.value, nativeEvent.layout)
            }>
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

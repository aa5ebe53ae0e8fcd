import {StyleSheet, View} from 'react-native';
import {radius, space} from '../constants/theme';
import {useColours} from '../hooks/useColours';
import {Chip} from './Chip';
import {Labelled} from './Labelled';

/** Two to four short `options` (`{value, label}`) in one pill. */
export const SegmentedControl = ({
  label,
  hideLabel = false,
  options,
  value,
  onChange,
  style,
}) => {
  const colours = useColours();
  return (
    <Labelled label={hideLabel ? null : label} style={style}>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.track, {backgroundColor: colours.control}]}>
        {options.map(option => (
          <Chip
            key={String(option.value)}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          />
        ))}
      </View>
    </Labelled>
  );
};

const styles = StyleSheet.create({
  track: {flexDirection: 'row', padding: 2, borderRadius: radius.pill},
  segment: {flexGrow: 1, flexShrink: 1, paddingHorizontal: space.md},
});

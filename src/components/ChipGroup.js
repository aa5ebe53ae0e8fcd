import xor from 'lodash/xor';
import {StyleSheet, View} from 'react-native';
import {space} from '../constants/theme';
import {Chip} from './Chip';
import {Labelled} from './Labelled';

/** `options` are `{value, label}`. With `multiple`, `value` is an array. */
export const ChipGroup = ({
  label,
  hideLabel = false,
  options,
  value,
  onChange,
  multiple = false,
}) => (
  <Labelled label={hideLabel ? null : label}>
    <View
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={styles.chips}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role={multiple ? 'checkbox' : 'radio'}
          label={option.label}
          selected={
            multiple ? value.includes(option.value) : value === option.value
          }
          onPress={() =>
            onChange(multiple ? xor(value, [option.value]) : option.value)
          }
        />
      ))}
    </View>
  </Labelled>
);

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
});

import {StyleSheet, View} from 'react-native';
import {radius, space} from '../constants/theme';
import {useColours} from '../hooks/useColours';
import {AppText} from './AppText';
import {Tappable} from './Tappable';

// The whole row is the switch: the platform's own is under 44 px high.
export const Toggle = ({label, value, onChange, style}) => {
  const colours = useColours();
  return (
    <Tappable
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}>
      <AppText variant="strong" style={styles.words}>
        {label}
      </AppText>
      <View
        style={[
          styles.track,
          value && styles.on,
          {backgroundColor: value ? colours.accent : colours.switchOff},
        ]}>
        <View style={[styles.knob, {backgroundColor: colours.onAccent}]} />
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  words: {flex: 1},
  track: {width: 50, padding: 3, borderRadius: radius.pill},
  on: {alignItems: 'flex-end'},
  knob: {width: 24, height: 24, borderRadius: radius.pill},
});

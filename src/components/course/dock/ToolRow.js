import {StyleSheet, View} from 'react-native';
import {colours, radius, space} from '../../../constants/theme';
import {AppText} from '../../AppText';
import {Tappable} from '../../Tappable';

const LOOKS = {
  grey: {fill: colours.control, ink: colours.ink},
  primary: {fill: colours.accent, ink: colours.onAccent},
  danger: {fill: colours.dangerTint, ink: colours.danger},
};

/** `tools` are `{label, icon, variant, onPress}`: wide targets, each with its name beneath. */
export const ToolRow = ({tools}) => (
  <View style={styles.row}>
    {tools.map(({label, icon: Icon, variant = 'grey', onPress}) => (
      <Tappable key={label} label={label} onPress={onPress} style={styles.tool}>
        <View style={[styles.pill, {backgroundColor: LOOKS[variant].fill}]}>
          <Icon size={22} color={LOOKS[variant].ink} aria-hidden />
        </View>
        <AppText variant="caption" numberOfLines={2} style={styles.name}>
          {label}
        </AppText>
      </Tappable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', paddingHorizontal: space.md},
  tool: {flex: 1, gap: space.xs},
  pill: {
    height: 50,
    marginHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  name: {textAlign: 'center'},
});

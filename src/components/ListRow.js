import {StyleSheet, View} from 'react-native';
import {radius, space} from '../constants/theme';
import {useColours} from '../hooks/useColours';
import {AppText} from './AppText';
import {Tappable} from './Tappable';

/**
 * A bold title over a grey line. `leading` and `trailing` are part of the tap
 * target; `control` (a drag handle, a button) stands beside it, `children` below.
 */
export const ListRow = ({
  title,
  subtitle,
  label,
  barColour,
  icon: Icon,
  leading,
  trailing,
  control,
  selected = false,
  inSheet = false,
  style,
  children,
  ...rest
}) => {
  const colours = useColours();
  const fill = inSheet ? colours.ground : colours.card;
  return (
    <View
      style={[
        styles.card,
        {
          backgroundColor: fill,
          borderColor: selected ? colours.accentInk : fill,
        },
        style,
      ]}>
      <View style={styles.line}>
        <Tappable
          label={label ?? [title, subtitle].filter(Boolean).join(', ')}
          style={[styles.target, control && styles.besideControl]}
          {...rest}>
          {leading}
          {barColour && (
            <View style={[styles.bar, {backgroundColor: barColour}]} />
          )}
          {Icon && <Icon size={22} color={colours.ink} aria-hidden />}
          <View style={styles.words}>
            <AppText variant="strong">{title}</AppText>
            {subtitle ? (
              <AppText variant="caption" tone="muted">
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {trailing}
        </Tappable>
        {control}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: radius.card, borderWidth: 1.5},
  line: {flexDirection: 'row', alignItems: 'center'},
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 54,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  besideControl: {paddingRight: 0},
  bar: {width: 5, alignSelf: 'stretch', borderRadius: 3},
  words: {flex: 1, gap: 1},
});

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet, View} from 'react-native';
import {radius, space} from '../constants/theme';
import {useColours} from '../hooks/useColours';
import {AppText} from './AppText';
import {Button} from './Button';

/** `tone` is "warning" or "danger"; `action` is an optional `{label, onPress}`. */
export const Notice = ({message, tone = 'warning', action, style, ...rest}) => {
  const colours = useColours();
  return (
    <View
      style={[styles.box, {backgroundColor: colours[`${tone}Tint`]}, style]}
      {...rest}>
      <View style={styles.message}>
        <TriangleAlert size={18} color={colours[tone]} aria-hidden />
        <AppText variant="caption" tone={tone} style={styles.text}>
          {message}
        </AppText>
      </View>
      {action && <Button compact variant="secondary" {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 170,
    flexDirection: 'row',
    gap: space.sm,
  },
  text: {flex: 1},
});

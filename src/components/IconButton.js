import {StyleSheet} from 'react-native';
import {TOUCH_PX, radius} from '../constants/theme';
import {useColours} from '../hooks/useColours';
import {Tappable} from './Tappable';
import {memoControl} from './memoControl';

const LOOKS = {
  grey: {fill: 'control', tone: 'ink'},
  primary: {fill: 'accent', tone: 'onAccent'},
  danger: {fill: 'dangerTint', tone: 'danger'},
  plain: {tone: 'muted'},
};

export const IconButton = memoControl(
  ({icon: Icon, variant = 'grey', sizePx = TOUCH_PX, style, ...rest}) => {
    const colours = useColours();
    const {fill, tone} = LOOKS[variant];
    return (
      <Tappable
        style={[
          styles.circle,
          {width: sizePx, height: sizePx, backgroundColor: colours[fill]},
          style,
        ]}
        {...rest}>
        <Icon
          size={Math.round(sizePx * 0.46)}
          color={colours[tone]}
          aria-hidden
        />
      </Tappable>
    );
  },
);

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});

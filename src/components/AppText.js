import {Text} from 'react-native';
import {maxTextScale, type} from '../constants/theme';
import {useColours} from '../hooks/useColours';

/** `variant` is a key of the theme's `type`, `tone` one of its colours. */
export const AppText = ({
  variant = 'body',
  tone = variant === 'label' ? 'muted' : 'ink',
  style,
  ...rest
}) => {
  const colours = useColours();
  return (
    <Text
      maxFontSizeMultiplier={maxTextScale(variant)}
      style={[type[variant], {color: colours[tone]}, style]}
      {...rest}
    />
  );
};

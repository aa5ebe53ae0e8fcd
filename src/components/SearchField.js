import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {radius, space, type} from '../constants/theme';
import {useColours} from '../hooks/useColours';
import {useTranslation} from '../hooks/useTranslation';
import {IconButton} from './IconButton';

export const SearchField = ({label, value, onChangeText, style}) => {
  const {t} = useTranslation();
  const colours = useColours();
  const [focused, setFocused] = useState(false);
  const borderColor = focused ? colours.accentInk : colours.hairline;
  return (
    <View
      style={[styles.box, {backgroundColor: colours.card, borderColor}, style]}>
      <Search size={18} color={colours.muted} aria-hidden />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.muted}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, {color: colours.ink}]}
      />
      {value ? (
        <IconButton
          icon={X}
          variant="plain"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    borderWidth: 1.5,
    borderRadius: radius.pill,
  },
  input: {...type.input, flex: 1, minWidth: 0, minHeight: 46},
});

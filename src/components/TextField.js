import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {radius, space, type} from '../constants/theme';
import {useColours} from '../hooks/useColours';
import {useTranslation} from '../hooks/useTranslation';
import {AppText} from './AppText';
import {Labelled} from './Labelled';

export const TextField = ({
  label,
  value,
  error,
  hint,
  unit,
  maxLength,
  multiline = false,
  onBlur,
  style,
  ...rest
}) => {
  const {t} = useTranslation();
  const colours = useColours();
  const [focused, setFocused] = useState(false);
  const edge =
    (error && colours.danger) ||
    (focused ? colours.accentInk : colours.hairline);
  // The input cuts pasted text at the limit, which must not pass unnoticed.
  const atLimit = focused && value.length >= maxLength;

  return (
    <Labelled
      label={label}
      error={error}
      hint={atLimit ? t('fields.tooLong', {limit: maxLength}) : hint}
      style={style}>
      <View
        style={[
          styles.box,
          {backgroundColor: colours.card, borderColor: edge},
        ]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          maxLength={maxLength}
          multiline={multiline}
          placeholderTextColor={colours.muted}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[styles.input, multiline && styles.tall, {color: colours.ink}]}
          {...rest}
        />
        {unit ? (
          <AppText tone="muted" style={styles.unit}>
            {unit}
          </AppText>
        ) : null}
      </View>
    </Labelled>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderRadius: radius.field,
  },
  input: {
    ...type.input,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: space.md,
  },
  tall: {minHeight: 104, textAlignVertical: 'top'},
  unit: {paddingRight: 14},
});

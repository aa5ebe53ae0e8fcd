import {memo} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {LIMITS} from '../../constants/limits';
import {
  TOUCH_PX,
  colours,
  maxTextScale,
  space,
  type,
} from '../../constants/theme';
import {useDocumentActions} from '../../hooks/useDocument';
import {useTextOfDocument} from '../../hooks/useTextOfDocument';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';

const LARGE_UP_TO_CHARS = 20;

/** The item's title, edited where it stands. A long one wraps in smaller type. */
export const TitleInput = memo(({compact = false}) => {
  const {t} = useTranslation();
  const {untitled} = useDocumentActions();
  const {value, onChangeText} = useTextOfDocument('title');
  const shown = value || untitled();
  const variant =
    compact || shown.length > LARGE_UP_TO_CHARS ? 'heading' : 'title';

  return (
    <View style={styles.box}>
      {/* A browser's input does not grow with its text, so this copy sets the height. */}
      <AppText
        variant={variant}
        role="heading"
        aria-level={1}
        numberOfLines={compact ? 1 : undefined}
        style={[styles.text, styles.sizer]}>
        {shown}
      </AppText>
      <TextInput
        aria-label={t('fields.title')}
        value={value}
        placeholder={value ? undefined : shown}
        placeholderTextColor={colours.muted}
        maxLength={LIMITS.titleChars}
        maxFontSizeMultiplier={maxTextScale(variant)}
        multiline={!compact}
        scrollEnabled={false}
        blurOnSubmit
        returnKeyType="done"
        onChangeText={text => onChangeText(text.replace(/\s*\n\s*/g, ' '))}
        style={[type.input, type[variant], styles.text, styles.input]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  box: {marginHorizontal: space.lg},
  text: {
    minHeight: TOUCH_PX,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    paddingHorizontal: 0,
  },
  sizer: {opacity: 0},
  input: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    overflow: 'hidden',
    color: colours.ink,
    textAlignVertical: 'top',
  },
});

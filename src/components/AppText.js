import isString from 'lodash/isString';
import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import pickBy from 'lodash/pickBy';
import {memo} from 'react';
import {Platform, StyleSheet, Text} from 'react-native';
import {maxTextScale, type} from '../constants/theme';
import {useColours} from '../hooks/useColours';

const tonesOf = memoize(colours =>
  StyleSheet.create(mapValues(pickBy(colours, isString), color => ({color}))),
);

/** `variant` is a key of the theme's `type`, `tone` one of its colours. */
export const AppText = memo(
  ({
    variant = 'body',
    tone = variant === 'label' ? 'muted' : 'ink',
    style,
    ...rest
  }) => (
    <Text
      maxFontSizeMultiplier={maxTextScale(variant)}
      // Android's Text ignores `aria-live`.
      accessibilityLiveRegion={
        Platform.OS === 'android' ? rest['aria-live'] : undefined
      }
      style={[variants[variant], tonesOf(useColours())[tone], style]}
      {...rest}
    />
  ),
);

const variants = StyleSheet.create(type);

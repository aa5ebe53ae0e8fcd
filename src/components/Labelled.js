import {StyleSheet, View} from 'react-native';
import {space} from '../constants/theme';
import {AppText} from './AppText';

/** A form's label over a control, with its error or hint below. */
export const Labelled = ({label, error, hint, style, children}) => (
  <View style={[styles.block, style]}>
    {label ? <AppText variant="label">{label}</AppText> : null}
    {children}
    {error || hint ? (
      <AppText
        variant="caption"
        tone={error ? 'danger' : 'muted'}
        role={error ? 'alert' : undefined}>
        {error || hint}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({block: {gap: space.sm}});

import {StyleSheet, View} from 'react-native';
import {space} from '../constants/theme';
import {AppText} from './AppText';

/** Says why there is nothing here; `children` are the ways on. */
export const EmptyState = ({title, body, children}) => (
  <View style={styles.block}>
    <AppText
      variant="heading"
      role="heading"
      aria-level={2}
      style={styles.centred}>
      {title}
    </AppText>
    {body ? (
      <AppText tone="muted" style={[styles.centred, styles.body]}>
        {body}
      </AppText>
    ) : null}
    {children}
  </View>
);

const styles = StyleSheet.create({
  block: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  centred: {textAlign: 'center'},
  body: {marginBottom: space.md},
});

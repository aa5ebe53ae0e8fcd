import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import {space, stageColours} from '../../constants/theme';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';

/** The numbered texts under `textKey`, as steps to take or, with `ticks`, as a checklist. */
export const Points = ({textKey, ticks = false}) => {
  const {t} = useTranslation();
  return Object.entries(t(textKey, {returnObjects: true})).map(
    ([number, text]) => (
      <View key={number} accessible style={styles.point}>
        <View style={styles.marker}>
          {ticks ? (
            <Check size={18} color={stageColours.muted} aria-hidden />
          ) : (
            <AppText variant="strong" tone="muted">
              {number}
            </AppText>
          )}
        </View>
        <AppText style={styles.text}>{text}</AppText>
      </View>
    ),
  );
};

const styles = StyleSheet.create({
  point: {flexDirection: 'row', gap: space.sm},
  marker: {
    minWidth: 18,
    minHeight: 23,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  text: {flex: 1},
});

import FilePen from 'lucide-react-native/icons/file-pen';
import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import {useColours} from '../../hooks/useColours';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';

/** Stands in the preview's place for a design file, which has no pages. */
export const FilePreview = ({name, linkedCount, heightPx}) => {
  const {t} = useTranslation();
  const colours = useColours();
  return (
    <View style={[styles.box, {minHeight: heightPx}]}>
      <FilePen
        size={64}
        strokeWidth={1.2}
        color={colours.accentInk}
        aria-hidden
      />
      <AppText variant="strong" style={styles.centred}>
        {name}.json
      </AppText>
      {linkedCount > 0 && (
        <AppText variant="caption" tone="muted" style={styles.centred}>
          {t('export.withLinked', {count: linkedCount})}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  centred: {maxWidth: '100%', textAlign: 'center'},
});

import FolderOpen from 'lucide-react-native/icons/folder-open';
import {StyleSheet, View} from 'react-native';
import {colours, radius} from '../../constants/theme';
import {useOpenFile} from '../../hooks/useOpenFile';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Sheet} from '../Sheet';

export const OpenFileButton = () => {
  const {t} = useTranslation();
  const {openFile, progress, refusal, dismissRefusal} = useOpenFile();
  const percent = Math.round(progress * 100);

  return (
    <>
      <Button
        compact
        variant="secondary"
        icon={FolderOpen}
        label={t('library.openFile')}
        onPress={openFile}
        style={styles.button}
      />
      {progress !== null && (
        <Sheet title={t('library.opening', {percent})}>
          <View
            role="progressbar"
            aria-label={t('library.openFile')}
            aria-valuenow={percent}
            style={styles.track}>
            <View style={[styles.done, {width: `${percent}%`}]} />
          </View>
        </Sheet>
      )}
      {refusal && (
        <Sheet title={t('library.fileRefused')} onClose={dismissRefusal}>
          <AppText role="alert">{refusal}</AppText>
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: {maxWidth: '48%'},
  track: {
    height: 8,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colours.control,
  },
  done: {height: '100%', backgroundColor: colours.accent},
});

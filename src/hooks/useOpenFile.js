import {useState} from 'react';
import {describeRefusal} from '../i18n/describeRefusal';
import {pickFile} from '../services/pickFile';
import {importItems} from '../stores/importItems';
import {showToast} from '../stores/toastStore';
import {useOpenEditor} from './useOpenEditor';
import {useTranslation} from './useTranslation';

/** `progress` runs from 0 to 1 while a file is being opened, and is null otherwise. */
export const useOpenFile = () => {
  const {t} = useTranslation();
  const openEditor = useOpenEditor();
  const [progress, setProgress] = useState(null);
  const [refusal, setRefusal] = useState(null);

  const announce = ({arrivals, skipped}) => {
    const added = t('library.added', {count: arrivals.length});
    if (!arrivals.length) {
      showToast(skipped ? t('library.nothingNew') : added);
      return;
    }
    // Items keep their dates, so one may land far down the list. A shared plan comes last.
    showToast(
      skipped ? t('library.addedAndSkipped', {added, skipped}) : added,
      {
        label: t('library.openAdded'),
        onPress: () => openEditor(arrivals.at(-1)),
      },
    );
  };

  const openFile = async () => {
    try {
      const file = await pickFile();
      if (file) {
        setProgress(0);
        announce(await importItems(file, setProgress));
      }
    } catch (error) {
      setRefusal(describeRefusal(error, 'library.fileUnreadable'));
    } finally {
      setProgress(null);
    }
  };

  return {openFile, progress, refusal, dismissRefusal: () => setRefusal(null)};
};

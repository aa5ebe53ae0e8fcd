import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {describeRefusal} from '../i18n/describeRefusal';
import {pickFile} from '../services/pickFile';
import {importItems} from '../stores/importItems';
import {showToast} from '../stores/toastStore';

/** `progress` runs from 0 to 1 while a file is being opened, and is null otherwise. */
export const useOpenFile = () => {
  const {t} = useTranslation();
  const [progress, setProgress] = useState(null);
  const [refusal, setRefusal] = useState(null);

  const summary = ({added, skipped}) => {
    if (!added && skipped) {
      return t('library.nothingNew');
    }
    const text = t('library.added', {count: added});
    return skipped
      ? t('library.addedAndSkipped', {added: text, skipped})
      : text;
  };

  const openFile = async () => {
    try {
      const file = await pickFile();
      if (file) {
        setProgress(0);
        showToast(summary(await importItems(file, setProgress)));
      }
    } catch (error) {
      setRefusal(describeRefusal(error, 'library.fileUnreadable'));
    } finally {
      setProgress(null);
    }
  };

  return {openFile, progress, refusal, dismissRefusal: () => setRefusal(null)};
};

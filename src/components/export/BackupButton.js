import dayjs from 'dayjs';
import Archive from 'lucide-react-native/icons/archive';
import {useState} from 'react';
import {writeDesignFiles} from '../../core/backup';
import {safeName} from '../../core/sheets';
import {useExport} from '../../hooks/useExport';
import {useTranslation} from '../../hooks/useTranslation';
import {prepareDesignFiles} from '../../services/export';
import {readLibrary} from '../../stores/exportItems';
import {showToast} from '../../stores/toastStore';
import {Button} from '../Button';
import {Labelled} from '../Labelled';
import {Notice} from '../Notice';

/** Backs up the whole library. Its warnings stay on screen, since the share sheet would hide a toast. */
export const BackupButton = () => {
  const {t} = useTranslation();
  const [{damaged, parts}, setOutcome] = useState({});

  const {start, progress} = useExport(async onProgress => {
    setOutcome({});
    const library = await readLibrary(onProgress);
    const files = writeDesignFiles(library.entries);
    setOutcome({damaged: library.damaged, parts: files.length});
    if (!library.entries.length) {
      showToast(t('backup.nothing'));
      return null;
    }
    const date = dayjs().format('YYYY-MM-DD');
    const name = safeName(t('backup.fileName', {date}), date);
    return prepareDesignFiles({files, name});
  });

  return (
    <Labelled hint={t('backup.hint')}>
      <Button
        variant="secondary"
        icon={Archive}
        label={
          progress === null
            ? t('backup.start')
            : t('export.progress', {percent: Math.round(progress * 100)})
        }
        aria-busy={progress !== null}
        onPress={start}
      />
      {damaged > 0 && (
        <Notice role="alert" message={t('backup.damaged', {count: damaged})} />
      )}
      {parts > 1 && (
        <Notice role="alert" message={t('backup.parts', {parts})} />
      )}
    </Labelled>
  );
};

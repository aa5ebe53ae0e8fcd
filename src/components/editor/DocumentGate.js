import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {DocumentContext} from '../../hooks/useDocument';
import {useLatest} from '../../hooks/useLatest';
import {useTranslation} from '../../hooks/useTranslation';
import {describeRefusal} from '../../i18n/describeRefusal';
import {openDocument} from '../../stores/documentStore';
import {hideToast} from '../../stores/toastStore';
import {EmptyState} from '../EmptyState';
import {Screen} from '../Screen';
import {TopBar} from '../TopBar';

/** Opens the item for `children`, and saves it at once when the editor is left. */
export const DocumentGate = ({kind, id, draft, children}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [{document, error}, setOutcome] = useState({});
  const latestDraft = useLatest(draft);

  useEffect(() => {
    const opening = openDocument(kind, id, latestDraft.current).then(
      opened => ({document: opened}),
      reason => ({error: reason}),
    );
    opening.then(setOutcome);
    // A toast's action belongs to the screen that showed it.
    hideToast();
    return () => {
      opening.then(outcome => outcome.document?.close());
    };
  }, [kind, id, latestDraft]);

  useEffect(
    () => document && navigation.addListener('blur', document.flush),
    [document, navigation],
  );

  if (document) {
    return <DocumentContext value={document}>{children}</DocumentContext>;
  }
  return (
    error && (
      <Screen>
        <TopBar />
        <EmptyState
          title={t('document.cannotOpen')}
          body={t('document.keptAsIs', {
            cause: describeRefusal(error, 'document.unreadable'),
          })}
        />
      </Screen>
    )
  );
};

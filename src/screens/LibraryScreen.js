import {useDeferredValue} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Button} from '../components/Button';
import {EmptyState} from '../components/EmptyState';
import {Screen} from '../components/Screen';
import {ScreenTitle} from '../components/ScreenTitle';
import {
  CreateChoices,
  LibraryBrowser,
  NewButton,
  OpenFileButton,
} from '../components/library';
import {useOpenEditor} from '../hooks/useOpenEditor';
import {useTranslation} from '../hooks/useTranslation';
import {loadLibrary, useLibraryStore} from '../stores/libraryStore';

export const LibraryScreen = () => {
  const {t} = useTranslation();
  const openEditor = useOpenEditor();
  const status = useLibraryStore(state => state.status);
  const isEmpty = useDeferredValue(
    useLibraryStore(state => state.rows.length === 0),
  );

  if (status === 'failed') {
    return (
      <Screen openBottom>
        <EmptyState
          title={t('library.loadFailedTitle')}
          body={t('library.loadFailedBody')}>
          <Button label={t('common.retry')} onPress={loadLibrary} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen openBottom>
      <ScreenTitle title={t('tabs.library')}>
        <OpenFileButton />
      </ScreenTitle>
      {isEmpty ? (
        <ScrollView contentContainerStyle={styles.empty}>
          <EmptyState
            title={t('library.emptyTitle')}
            body={t('library.emptyBody')}>
            <CreateChoices onCreate={openEditor} />
          </EmptyState>
        </ScrollView>
      ) : (
        <LibraryBrowser />
      )}
      <NewButton onCreate={openEditor} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  empty: {flexGrow: 1, justifyContent: 'center', paddingBottom: 64},
});

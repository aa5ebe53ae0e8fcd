import {useDeferredValue, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import {OTHER_ARENA, filterRows} from '../../core/library';
import {useChoices} from '../../hooks/useChoices';
import {useFoundRows} from '../../hooks/useFoundRows';
import {useTranslation} from '../../hooks/useTranslation';
import {useLibraryStore} from '../../stores/libraryStore';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {FilterChips} from '../FilterChips';
import {SearchField} from '../SearchField';
import {LibraryList} from './LibraryList';

/** Search and filters over the list of saved items. */
export const LibraryBrowser = () => {
  const {t} = useTranslation();
  // Deferred, so that a save made on another screen does not wait for this list.
  const {rows, texts, status} = useDeferredValue(useLibraryStore());
  const isSearchable = status === 'searchable';
  const choices = useChoices();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState({});
  const filtered = useMemo(() => filterRows(rows, chosen), [rows, chosen]);
  const found = useFoundRows(filtered, query, texts);

  const filters = useMemo(() => {
    const options = {
      ...choices,
      arena: [
        ...choices.arena,
        {value: OTHER_ARENA, label: t('library.otherArena')},
      ],
    };
    return ['kind', 'level', 'focus', 'arena'].map(key => ({
      key,
      label: t(`fields.${key}`),
      options: options[key],
    }));
  }, [choices, t]);
  const showAll = () => {
    setQuery('');
    setChosen({});
  };

  return (
    <>
      <SearchField
        label={t('library.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <FilterChips filters={filters} values={chosen} onChange={setChosen} />
      <View
        testID="library-results"
        aria-busy={!isSearchable}
        style={styles.results}>
        {found.length > 0 && (
          <LibraryList
            rows={found}
            searchKey={JSON.stringify([query, chosen])}
          />
        )}
        {!found.length && !isSearchable && (
          <EmptyState title={t('library.searching')} />
        )}
        {!found.length && isSearchable && (
          <EmptyState
            title={t('library.noMatchTitle')}
            body={t('library.noMatchBody')}>
            <Button
              variant="secondary"
              label={t('library.showAll')}
              onPress={showAll}
            />
          </EmptyState>
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  results: {flex: 1},
  search: {marginHorizontal: space.lg, marginBottom: space.sm},
});

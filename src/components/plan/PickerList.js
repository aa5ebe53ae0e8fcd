import {useDeferredValue, useMemo, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {space} from '../../constants/theme';
import {useTranslation} from '../../hooks/useTranslation';
import {EmptyState} from '../EmptyState';
import {SearchField} from '../SearchField';

/** A search box over a virtualised list of what `search(query)` finds. Keep `search` stable. */
export const PickerList = ({search, renderItem}) => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const searchedQuery = useDeferredValue(query);
  const found = useMemo(() => search(searchedQuery), [search, searchedQuery]);

  return (
    <>
      <SearchField
        label={t('plan.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <FlatList
        data={found}
        renderItem={renderItem}
        initialNumToRender={10}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyState
            title={t('library.noMatchTitle')}
            body={t('plan.noMatchBody')}
          />
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  search: {marginHorizontal: space.xl, marginBottom: space.md},
  content: {
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingBottom: space.xl,
  },
});

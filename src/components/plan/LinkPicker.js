import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {colours, space} from '../../constants/theme';
import {createSearch} from '../../core/library';
import {builtInLinkRows, isLinkable} from '../../core/plans';
import {useTranslation} from '../../hooks/useTranslation';
import {useLibraryStore} from '../../stores/libraryStore';
import {EmptyState} from '../EmptyState';
import {ListRow} from '../ListRow';
import {SegmentedControl} from '../SegmentedControl';
import {KIND_ICONS, describeRow} from '../library';
import {PickerList} from './PickerList';

const SOURCES = ['saved', 'builtIn'];

/** The saved courses and routines, and the built-in lateral exercises. */
export const LinkPicker = ({onPick}) => {
  const {t} = useTranslation();
  const {rows, texts} = useLibraryStore();
  const [source, setSource] = useState(() =>
    rows.some(isLinkable) ? 'saved' : 'builtIn',
  );
  const isSaved = source === 'saved';
  const choices = useMemo(
    () => (isSaved ? rows.filter(isLinkable) : builtInLinkRows(t)),
    [isSaved, rows, t],
  );
  const search = useMemo(() => createSearch(choices, texts), [choices, texts]);

  const renderChoice = ({item: row}) => (
    <ListRow
      inSheet
      testID="link-choice"
      icon={KIND_ICONS[row.kind]}
      barColour={colours.kind[row.kind]}
      title={row.title}
      subtitle={isSaved ? describeRow(row, t).facts : t(`levels.${row.level}`)}
      onPress={() => onPick({linkedId: row.id})}
    />
  );

  return (
    <>
      <SegmentedControl
        hideLabel
        label={t('plan.link.source')}
        options={SOURCES.map(value => ({
          value,
          label: t(`plan.link.${value}`),
        }))}
        value={source}
        onChange={setSource}
        style={styles.sources}
      />
      {choices.length ? (
        <PickerList search={search} renderItem={renderChoice} />
      ) : (
        <EmptyState
          title={t('plan.link.noneSavedTitle')}
          body={t('plan.link.noneSavedBody')}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  sources: {marginHorizontal: space.xl, marginBottom: space.sm},
});

import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {memo, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, useWindowDimensions} from 'react-native';
import {maxTextScale, space} from '../../constants/theme';
import {useOpenEditor} from '../../hooks/useOpenEditor';
import {describeRefusal} from '../../i18n/describeRefusal';
import {deleteItem, duplicateItem} from '../../stores/libraryStore';
import {showToast} from '../../stores/toastStore';
import {Button} from '../Button';
import {ConfirmSheet} from '../ConfirmSheet';
import {Sheet} from '../Sheet';
import {LibraryRow} from './LibraryRow';
import {describeRow} from './describeRow';

const ROW = {textPx: 57, paddingPx: 31};
const CLEAR_OF_NEW_BUTTON_PX = 92;

export const LibraryList = memo(({rows}) => {
  const {t} = useTranslation();
  const open = useOpenEditor();
  const {fontScale} = useWindowDimensions();
  const [menuRow, setMenuRow] = useState(null);
  const [doomedRow, setDoomedRow] = useState(null);
  const heightPx =
    Math.ceil(ROW.textPx * Math.min(fontScale, maxTextScale('strong'))) +
    ROW.paddingPx;

  const actions = useMemo(
    () => ({
      open,
      showMenu: setMenuRow,
      askToDelete: setDoomedRow,
      duplicate: ({id}) =>
        duplicateItem(id).then(
          () => showToast(t('library.duplicated')),
          error => showToast(describeRefusal(error, 'document.unreadable')),
        ),
    }),
    [open, t],
  );
  const fromMenu = act => () => {
    setMenuRow(null);
    act(menuRow);
  };

  return (
    <>
      <FlatList
        data={rows}
        renderItem={({item}) => (
          <LibraryRow row={item} heightPx={heightPx} actions={actions} />
        )}
        getItemLayout={(_, index) => ({
          index,
          length: heightPx,
          offset: heightPx * index,
        })}
        initialNumToRender={8}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        style={styles.list}
      />
      {menuRow && (
        <Sheet
          title={describeRow(menuRow, t).title}
          label={describeRow(menuRow, t).kind}
          onClose={() => setMenuRow(null)}>
          {!menuRow.damaged && (
            <Button
              variant="secondary"
              icon={Copy}
              label={t('common.duplicate')}
              onPress={fromMenu(actions.duplicate)}
            />
          )}
          <Button
            variant="danger"
            icon={Trash2}
            label={t('common.delete')}
            onPress={fromMenu(setDoomedRow)}
          />
        </Sheet>
      )}
      {doomedRow && (
        <ConfirmSheet
          title={t('library.deleteTitle', {
            title: describeRow(doomedRow, t).title,
          })}
          body={t('library.deleteBody')}
          confirmLabel={t('common.delete')}
          onConfirm={() =>
            deleteItem(doomedRow.id).catch(() =>
              showToast(t('library.deleteFailed')),
            )
          }
          onClose={() => setDoomedRow(null)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  list: {marginTop: space.md},
  content: {paddingBottom: CLEAR_OF_NEW_BUTTON_PX},
});

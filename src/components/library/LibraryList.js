import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {memo, useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {maxTextScale, space} from '../../constants/theme';
import {useOpenEditor} from '../../hooks/useOpenEditor';
import {useRowSwipe} from '../../hooks/useRowSwipe';
import {useTranslation} from '../../hooks/useTranslation';
import {describeRefusal} from '../../i18n/describeRefusal';
import {deleteItem, duplicateItem} from '../../stores/libraryStore';
import {showToast} from '../../stores/toastStore';
import {Button} from '../Button';
import {ConfirmSheet} from '../ConfirmSheet';
import {Sheet} from '../Sheet';
import {EvenList} from './EvenList';
import {LibraryRow} from './LibraryRow';
import {SWIPE_ACTIONS_PX} from './SwipeActions';
import {describeRow} from './describeRow';

const ROW = {textPx: 57, paddingPx: 31};
const CLEAR_OF_NEW_BUTTON_PX = 92;

/** Returns to its top whenever `searchKey` changes. */
export const LibraryList = memo(({rows, searchKey}) => {
  const {t} = useTranslation();
  const open = useOpenEditor();
  const {fontScale} = useWindowDimensions();
  const [menuRow, setMenuRow] = useState(null);
  const [doomedRow, setDoomedRow] = useState(null);
  const heightPx =
    Math.ceil(ROW.textPx * Math.min(fontScale, maxTextScale('strong'))) +
    ROW.paddingPx;

  const list = useRef(null);
  const {gesture, listProps, swipedId, shiftPx, close} = useRowSwipe({
    rows,
    rowHeightPx: heightPx,
    revealPx: SWIPE_ACTIONS_PX,
  });

  useEffect(() => list.current.scrollToTop(), [searchKey]);

  const actions = useMemo(
    () => ({
      open,
      showMenu: setMenuRow,
      askToDelete: row => {
        close();
        setDoomedRow(row);
      },
      duplicate: ({id}) => {
        close();
        duplicateItem(id).then(
          () => showToast(t('library.duplicated')),
          error => showToast(describeRefusal(error, 'document.unreadable')),
        );
      },
    }),
    [close, open, t],
  );
  const fromMenu = act => () => {
    setMenuRow(null);
    act(menuRow);
  };

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.list}>
          <EvenList
            ref={list}
            testID="library-list"
            {...listProps}
            rows={rows}
            rowPx={heightPx}
            renderRow={(row, topPx) => (
              <LibraryRow
                row={row}
                t={t}
                topPx={topPx}
                heightPx={heightPx}
                shiftPx={row.id === swipedId ? shiftPx : null}
                actions={actions}
              />
            )}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.content}
          />
        </View>
      </GestureDetector>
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
  list: {flex: 1, marginTop: space.sm},
  content: {paddingBottom: CLEAR_OF_NEW_BUTTON_PX},
});

import groupBy from 'lodash/groupBy';
import {useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {space} from '../../../constants/theme';
import {useRoutine} from '../../../hooks/useRoutine';
import {useRowDrag} from '../../../hooks/useRowDrag';
import {useRowLayout} from '../../../hooks/useRowLayout';
import {EmptyState} from '../../EmptyState';
import {RoutineSettings} from '../settings/RoutineSettings';
import {DraggedRow} from './DraggedRow';
import {LateralBalance} from './LateralBalance';
import {StepMenu} from './StepMenu';
import {StepRow} from './StepRow';

const USUAL_ROW_PX = 68;
const SCREENS_RENDERED = 3;

export const StepList = ({selectedIndex, isMarked, panel, actions}) => {
  const {t} = useTranslation();
  const {steps, ride} = useRoutine();
  const listRef = useRef(null);
  const {layout, reveal, listProps} = useRowLayout(
    listRef,
    steps,
    USUAL_ROW_PX,
  );
  const {drag, dragged} = useRowDrag({listRef, layout, onMove: actions.move});
  const problems = useMemo(() => groupBy(ride.problems, 'stepIndex'), [ride]);
  const [menuIndex, setMenuIndex] = useState(null);
  const isCovered = panel === 'library';

  useEffect(() => reveal(selectedIndex), [reveal, selectedIndex, panel]);

  const renderItem = ({item, index}) => {
    const {side, rein, lead, seconds, sound} = ride.steps[index];
    const isSelected = isMarked && index === selectedIndex;
    const isOpen = isSelected && Boolean(panel);
    return (
      <StepRow
        step={item}
        index={index}
        planned={{side, rein, lead, seconds, sound}}
        problems={isOpen ? undefined : problems[index]}
        isSelected={isSelected}
        showsActions={isSelected && !panel}
        isDragged={dragged?.index === index}
        onPress={panel || isSelected ? actions.edit : actions.select}
        onHeight={layout.measureRow}
        onMenu={setMenuIndex}
        actions={actions}
        drag={drag}
      />
    );
  };

  return (
    <View style={styles.box} aria-hidden={isCovered} inert={isCovered}>
      <FlatList
        ref={listRef}
        testID="step-list"
        data={steps}
        renderItem={renderItem}
        initialNumToRender={7}
        maxToRenderPerBatch={6}
        // The row under the finger must stay mounted, however far it is dragged.
        windowSize={SCREENS_RENDERED + 2 * (dragged?.screens ?? 0)}
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View onLayout={layout.measureHeader}>
            <RoutineSettings />
          </View>
        }
        ListEmptyComponent={
          panel ? null : (
            <EmptyState
              title={t('routine.emptyTitle')}
              body={t('routine.emptyBody')}
            />
          )
        }
        ListFooterComponent={panel ? null : <LateralBalance />}
        contentContainerStyle={styles.content}
        {...listProps}
      />
      {dragged && <DraggedRow index={dragged.index} drag={drag} />}
      {steps[menuIndex] && (
        <StepMenu
          index={menuIndex}
          actions={actions}
          onClose={() => setMenuIndex(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {flex: 1, overflow: 'hidden'},
  content: {paddingHorizontal: space.lg},
});

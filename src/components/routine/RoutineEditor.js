import clamp from 'lodash/clamp';
import {useEffect} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {space} from '../../constants/theme';
import {useRoutine} from '../../hooks/useRoutine';
import {useSize} from '../../hooks/useSize';
import {useStepActions} from '../../hooks/useStepActions';
import {useStepEntry} from '../../hooks/useStepEntry';
import {EditorBar, TitleInput} from '../editor';
import {PlayBar} from './PlayBar';
import {RoutineArena} from './RoutineArena';
import {RoutineSummary} from './RoutineSummary';
import {MovementLibrary} from './entry/MovementLibrary';
import {PointPicker} from './entry/PointPicker';
import {StepPanel} from './entry/StepPanel';
import {StepList} from './list/StepList';

const SIDE_BY_SIDE_FROM_PX = 620;
const LIST_WIDTH_PX = {least: 300, most: 420};
const LEAST_PANE_PX = 360;
// The picker's slots and tabs, with the pane's padding.
const PICKER_CONTROLS_PX = 136;
// Below this, as with the keyboard up, the arena gives its room to the list.
const ARENA_FROM_PX = 520;
const TALL_FROM_PX = 720;

/** `request.stepIndex` is a step that another screen asks to have shown. */
export const RoutineEditor = ({request}) => {
  const entry = useStepEntry(useRoutine());
  const actions = useStepActions(entry.actions);
  const display = useWindowDimensions();
  const [measured, onLayout] = useSize();
  const {widthPx, heightPx} = measured ?? {
    widthPx: display.width,
    heightPx: display.height,
  };

  useEffect(() => {
    if (request.stepIndex !== undefined) {
      actions.select(request.stepIndex);
    }
  }, [request, actions]);

  const {panel, step, index, selectedIndex} = entry;
  const isWide = widthPx >= SIDE_BY_SIDE_FROM_PX;
  const isTall = display.height >= TALL_FROM_PX;
  const showsArena =
    panel === 'library'
      ? heightPx >= TALL_FROM_PX
      : !panel && heightPx >= ARENA_FROM_PX;
  const listWidthPx = isWide
    ? clamp(widthPx - LEAST_PANE_PX, LIST_WIDTH_PX.least, LIST_WIDTH_PX.most)
    : widthPx;
  const ridesOn = Boolean(panel) && !step?.to;
  const shown = {
    index: panel ? index - Number(ridesOn) : selectedIndex,
    ridesOn,
  };
  const paneWidthPx = widthPx - listWidthPx;
  const arenaProps = isWide
    ? {
        ...shown,
        widthPx: paneWidthPx > display.height * 0.8 ? paneWidthPx : null,
        roomPx: display.height - PICKER_CONTROLS_PX,
      }
    : {...shown, widthPx};
  const arena =
    panel === 'step' ? (
      <PointPicker
        key={`${step.id} ${step.movementKey}`}
        entry={entry}
        arenaProps={arenaProps}
        isTall={isTall}
      />
    ) : (
      <RoutineArena {...arenaProps} />
    );

  return (
    <View style={styles.row} onLayout={onLayout}>
      <View style={{width: listWidthPx}}>
        <EditorBar />
        {!panel && <TitleInput compact={!isTall} />}
        {(!panel || (isTall && panel === 'step')) && <RoutineSummary />}
        {!isWide && showsArena && <View style={styles.above}>{arena}</View>}
        <View style={styles.fill}>
          <StepList
            selectedIndex={shown.index}
            panel={panel}
            isMarked={!ridesOn}
            actions={actions}
          />
          {panel === 'library' && <MovementLibrary entry={entry} />}
          {panel === 'step' && (
            <StepPanel entry={entry} isTall={isTall}>
              {!isWide && arena}
            </StepPanel>
          )}
        </View>
        {!panel && <PlayBar actions={actions} />}
      </View>
      {isWide && <View style={styles.beside}>{arena}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row'},
  fill: {flex: 1},
  above: {paddingBottom: space.xs},
  beside: {flex: 1, justifyContent: 'center', paddingVertical: space.lg},
});

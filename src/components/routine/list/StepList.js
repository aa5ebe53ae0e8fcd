import groupBy from 'lodash/groupBy';
import {memo, useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useRoutine} from '../../../hooks/useRoutine';
import {useSettling} from '../../../hooks/useSettling';
import {useTranslation} from '../../../hooks/useTranslation';
import {EmptyState} from '../../EmptyState';
import {DragList} from '../../dragList';
import {RoutineSettings} from '../settings/RoutineSettings';
import {LateralBalance} from './LateralBalance';
import {StepCard} from './StepCard';
import {StepMenu} from './StepMenu';
import {StepRow} from './StepRow';

const USUAL_ROW_PX = 68;
const SETTINGS = <RoutineSettings />;

const NoSteps = () => {
  const {t} = useTranslation();
  return (
    <EmptyState title={t('routine.emptyTitle')} body={t('routine.emptyBody')} />
  );
};

const Steps = memo(({routine, selectedIndex, isMarked, panel, actions}) => {
  const {steps, ride} = routine;
  const list = useRef(null);
  const problems = useMemo(() => groupBy(ride.problems, 'stepIndex'), [ride]);
  const [menuIndex, setMenuIndex] = useState(null);
  const isCovered = panel === 'library';

  useEffect(() => list.current.reveal(selectedIndex), [selectedIndex, panel]);

  const renderRow = (step, place) => {
    const {index} = place;
    const {side, rein, lead, seconds, sound} = ride.steps[index];
    const isSelected = isMarked && index === selectedIndex;
    const isOpen = isSelected && Boolean(panel);
    return (
      <StepRow
        step={step}
        place={place}
        planned={{side, rein, lead, seconds, sound}}
        trouble={
          !isOpen && problems[index] && {problems: problems[index], routine}
        }
        isSelected={isSelected}
        showsActions={isSelected && !panel}
        onPress={panel || isSelected ? actions.edit : actions.select}
        onMenu={setMenuIndex}
        actions={actions}
      />
    );
  };

  return (
    <View style={styles.box} aria-hidden={isCovered} inert={isCovered}>
      <DragList
        ref={list}
        testID="step-list"
        data={steps}
        usualRowPx={USUAL_ROW_PX}
        onMove={actions.move}
        renderRow={renderRow}
        renderDragged={index => (
          <StepCard
            selected
            step={steps[index]}
            index={index}
            planned={ride.steps[index]}
          />
        )}
        header={SETTINGS}
        ListEmptyComponent={panel ? null : NoSteps}
        ListFooterComponent={panel ? null : LateralBalance}
      />
      {steps[menuIndex] && (
        <StepMenu
          index={menuIndex}
          actions={actions}
          onClose={() => setMenuIndex(null)}
        />
      )}
    </View>
  );
});

/** An edit made elsewhere, in a panel or by switching arena, shows there first. */
export const StepList = props => {
  const [now, settled] = useSettling({...props, routine: useRoutine()});
  const lags = now.panel || now.routine.arena !== settled.routine.arena;
  return <Steps {...(lags ? settled : now)} />;
};

const styles = StyleSheet.create({
  box: {flex: 1},
});

import isEqual from 'lodash/isEqual';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../../../constants/theme';
import {DragRow, RowHandle} from '../../dragList';
import {StepProblems} from '../StepProblems';
import {StepActions} from './StepActions';
import {StepCard} from './StepCard';

const Row = ({
  step,
  place,
  planned,
  trouble,
  isSelected,
  showsActions,
  onPress,
  onMenu,
  actions,
}) => (
  <DragRow place={place} testID="step-row">
    <StepCard
      step={step}
      index={place.index}
      planned={planned}
      selected={isSelected}
      aria-current={isSelected}
      onPress={() => onPress(place.index)}
      control={<RowHandle id={place.id} drag={place.drag} />}>
      <StepProblems {...trouble} style={styles.problems} />
      {showsActions && (
        <StepActions index={place.index} actions={actions} onMenu={onMenu} />
      )}
    </StepCard>
  </DragRow>
);

// Every edit plans a new ride, but leaves most rows reading the same.
export const StepRow = memo(Row, isEqual);

const styles = StyleSheet.create({
  problems: {marginHorizontal: space.xs, marginBottom: space.xs},
});

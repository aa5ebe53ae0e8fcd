import isEqual from 'lodash/isEqual';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../constants/theme';
import {StepProblems} from '../StepProblems';
import {RowHandle} from './RowHandle';
import {StepActions} from './StepActions';
import {StepCard} from './StepCard';

const Row = ({
  step,
  index,
  planned,
  problems,
  isSelected,
  showsActions,
  isDragged,
  onPress,
  onHeight,
  onMenu,
  actions,
  drag,
}) => (
  <View
    testID="step-row"
    style={[styles.row, isDragged && styles.lifted]}
    onLayout={({nativeEvent}) => onHeight(step.id, nativeEvent.layout.height)}>
    <StepCard
      step={step}
      index={index}
      planned={planned}
      selected={isSelected}
      aria-current={isSelected}
      onPress={() => onPress(index)}
      control={<RowHandle index={index} drag={drag} />}>
      {problems && <StepProblems problems={problems} style={styles.problems} />}
      {showsActions && (
        <StepActions index={index} actions={actions} onMenu={onMenu} />
      )}
    </StepCard>
  </View>
);

// Every edit plans a new ride, but leaves most rows reading the same.
export const StepRow = memo(Row, isEqual);

const styles = StyleSheet.create({
  row: {paddingBottom: 6},
  lifted: {opacity: 0.35},
  problems: {marginHorizontal: space.xs, marginBottom: space.xs},
});

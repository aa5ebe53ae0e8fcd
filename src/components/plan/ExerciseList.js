import isEqual from 'lodash/isEqual';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import {useExerciseEdits} from '../../hooks/useExerciseEdits';
import {useTranslation} from '../../hooks/useTranslation';
import {EmptyState} from '../EmptyState';
import {DragList, DragRow, RowHandle} from '../dragList';
import {TitleInput} from '../editor';
import {ExerciseRow} from './ExerciseRow';
import {PlanSummary} from './PlanSummary';

const USUAL_ROW_PX = 86;

const Row = memo(
  ({exercise, place, onEdit}) => (
    <DragRow place={place}>
      <ExerciseRow
        exercise={exercise}
        number={place.index + 1}
        control={<RowHandle id={place.id} drag={place.drag} />}
        onEdit={onEdit}
      />
    </DragRow>
  ),
  isEqual,
);

const Heading = () => (
  <View style={styles.header}>
    <TitleInput />
    <PlanSummary />
  </View>
);
const HEADING = <Heading />;

const NoExercises = () => {
  const {t} = useTranslation();
  return <EmptyState title={t('plan.emptyTitle')} body={t('plan.emptyBody')} />;
};

/** The plan's title, summary and exercises, scrolling together. */
export const ExerciseList = memo(({ref, exercises, onEdit}) => {
  const {move} = useExerciseEdits();
  return (
    <DragList
      ref={ref}
      data={exercises}
      usualRowPx={USUAL_ROW_PX}
      initialNumToRender={4}
      onMove={move}
      renderRow={(exercise, place) => (
        <Row exercise={exercise} place={place} onEdit={onEdit} />
      )}
      renderDragged={index => (
        <ExerciseRow exercise={exercises[index]} number={index + 1} selected />
      )}
      header={HEADING}
      ListEmptyComponent={NoExercises}
    />
  );
});

const styles = StyleSheet.create({
  // These two bring their own margins.
  header: {marginHorizontal: -space.lg},
});

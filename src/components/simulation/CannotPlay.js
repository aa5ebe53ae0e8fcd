import {useNavigation} from '@react-navigation/native';
import {ScrollView, StyleSheet} from 'react-native';
import {describeProblem, describeStep} from '../../core/routines';
import {useTranslation} from '../../hooks/useTranslation';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {TopBar} from '../TopBar';

/** Says why there is no ride, and leads to the place in the editor where that is put right. */
export const CannotPlay = ({routine, ride, problem}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const stepIndex = problem?.stepIndex;
  const openEditor = () =>
    navigation.popTo('RoutineEditor', {id: routine.id, stepIndex});
  const words =
    problem && describeStep(routine.steps[stepIndex], ride.steps[stepIndex], t);
  return (
    <>
      <TopBar />
      <ScrollView contentContainerStyle={styles.centre}>
        {problem ? (
          <EmptyState
            title={t('simulation.blockedTitle', {number: stepIndex + 1})}
            body={`${words.title} · ${words.where}\n${describeProblem(problem, t)}`}>
            <Button label={t('simulation.showMovement')} onPress={openEditor} />
          </EmptyState>
        ) : (
          <EmptyState
            title={t('simulation.emptyTitle')}
            body={t('simulation.emptyBody')}>
            <Button label={t('simulation.addMovements')} onPress={openEditor} />
          </EmptyState>
        )}
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  centre: {flexGrow: 1, justifyContent: 'center'},
});

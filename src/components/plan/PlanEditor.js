import {useNavigation} from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import {useRef, useState} from 'react';
import {v4 as uuid} from 'uuid';
import {LIMITS} from '../../constants/limits';
import {useDocument, useDocumentActions} from '../../hooks/useDocument';
import {useTranslation} from '../../hooks/useTranslation';
import {showToast} from '../../stores/toastStore';
import {ActionBar} from '../ActionBar';
import {Button} from '../Button';
import {EditorBar} from '../editor';
import {ExerciseList} from './ExerciseList';
import {ExerciseSheet} from './ExerciseSheet';

const BLANK = {name: '', minutes: 10, instructions: '', linkedId: null};

export const PlanEditor = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const exercises = useDocument(plan => plan.exercises);
  const {snapshot} = useDocumentActions();
  const list = useRef(null);
  const [edited, setEdited] = useState(null);

  // Refused before the form opens, so that nothing is typed in vain.
  const add = () =>
    exercises.length < LIMITS.exercises
      ? setEdited({...BLANK, id: uuid()})
      : showToast(t('refusal.tooMany_exercises', {limit: LIMITS.exercises}));
  const closeSheet = () => {
    setEdited(null);
    if (!edited.name) {
      list.current.reveal(snapshot().exercises.length - 1);
    }
  };

  return (
    <>
      <EditorBar />
      <ExerciseList ref={list} exercises={exercises} onEdit={setEdited} />
      <ActionBar>
        <Button
          variant={exercises.length ? 'secondary' : 'primary'}
          label={t('plan.add')}
          onPress={add}
        />
        {exercises.length > 0 && (
          <Button
            icon={Play}
            label={t('plan.follow')}
            onPress={() =>
              navigation.navigate('FollowPlan', {plan: snapshot()})
            }
          />
        )}
      </ActionBar>
      {edited && <ExerciseSheet exercise={edited} onClose={closeSheet} />}
    </>
  );
};

import {useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {v4 as uuid} from 'uuid';
import {useDocument} from '../../hooks/useDocument';
import {useExerciseEdits} from '../../hooks/useExerciseEdits';
import {useTranslation} from '../../hooks/useTranslation';
import {showToast} from '../../stores/toastStore';
import {Button} from '../Button';
import {Sheet} from '../Sheet';
import {ExerciseActions} from './ExerciseActions';
import {ExerciseFields} from './ExerciseFields';
import {LinkPicker} from './LinkPicker';
import {ReadyMadePicker} from './ReadyMadePicker';

const PICKERS = {
  link: {titleKey: 'plan.link.choose', Picker: LinkPicker},
  readyMade: {titleKey: 'plan.readyMadeTitle', Picker: ReadyMadePicker},
};

/**
 * Every change goes straight into the plan, so no way of closing loses one, and
 * together they are one undo step. A new exercise joins the plan with its first
 * change. The pickers take this sheet's place, since iOS cannot stack modals freely.
 */
export const ExerciseSheet = ({exercise, onClose}) => {
  const {t} = useTranslation();
  const exercises = useDocument(plan => plan.exercises);
  const edits = useExerciseEdits();
  const [draft, setDraft] = useState(exercise);
  const [pickerKey, setPickerKey] = useState(null);
  const [mergeKey] = useState(uuid);
  // The minutes field reports as it goes away, later than this sheet's last render.
  const latest = useRef(exercise);

  const index = exercises.findIndex(({id}) => id === exercise.id);
  const number = (index < 0 ? exercises.length : index) + 1;
  const total = Math.max(number, exercises.length);
  const fallbackName = exercise.name || t('plan.unnamed', {number});

  const change = fields => {
    if (latest.current) {
      latest.current = {...latest.current, ...fields};
      setDraft(latest.current);
      const name = latest.current.name.trim() || fallbackName;
      edits.put({...latest.current, name}, {mergeKey});
    }
  };
  const remove = () => {
    latest.current = null;
    edits.remove(exercise.id);
    onClose();
    showToast(t('plan.deleted'));
  };

  if (pickerKey) {
    const {titleKey, Picker} = PICKERS[pickerKey];
    return (
      <Sheet tall title={t(titleKey)} onClose={() => setPickerKey(null)}>
        <Picker
          onPick={fields => {
            change(fields);
            setPickerKey(null);
          }}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      label={t('plan.position', {number, total})}
      title={t(exercise.name ? 'plan.editExercise' : 'plan.newExercise')}
      onClose={onClose}
      footer={
        <>
          {exercise.name ? (
            <ExerciseActions
              index={index}
              count={total}
              onMove={edits.move}
              onDelete={remove}
            />
          ) : null}
          <Button
            label={t('common.done')}
            onPress={onClose}
            style={styles.done}
          />
        </>
      }>
      <ExerciseFields
        draft={draft}
        fallbackName={fallbackName}
        onChange={change}
        onPick={setPickerKey}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({done: {flex: 1}});

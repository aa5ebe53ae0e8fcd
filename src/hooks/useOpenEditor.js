import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {v4 as uuid} from 'uuid';

const EDITORS = {
  course: 'CourseEditor',
  routine: 'RoutineEditor',
  plan: 'PlanEditor',
};

/** Opens `{kind, id}` in its editor; without an id, a new item. */
export const useOpenEditor = () => {
  const navigation = useNavigation();
  return useCallback(
    // A damaged item has no kind, and any editor reports it.
    ({kind = 'plan', id = uuid()}) => navigation.navigate(EDITORS[kind], {id}),
    [navigation],
  );
};

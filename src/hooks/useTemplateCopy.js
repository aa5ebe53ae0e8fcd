import {useNavigation} from '@react-navigation/native';
import once from 'lodash/once';
import {useEffect, useMemo} from 'react';
import {v4 as uuid} from 'uuid';
import {planFromTemplate} from '../core/plans';
import {addItem, copyOf} from '../stores/libraryStore';
import {useTranslation} from './useTranslation';

// Once the sheet that shows the template has risen.
const PRELOAD_AFTER_MS = 250;

/**
 * A function that saves the template as a plan and opens it. The plan's editor
 * is drawn out of sight beforehand, while the template is being read.
 */
export const useTemplateCopy = template => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const draft = useMemo(
    () => once(() => copyOf(planFromTemplate(template, t, uuid))),
    [template, t],
  );

  useEffect(() => {
    const preload = () =>
      navigation.preload('PlanEditor', {id: draft().id, draft: draft()});
    const timer = setTimeout(preload, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [navigation, draft]);

  return () => {
    addItem(draft());
    navigation.navigate('PlanEditor', {id: draft().id});
  };
};

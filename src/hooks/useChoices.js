import {useMemo} from 'react';
import {ARENAS, FOCUSES, KINDS, LEVELS} from '../constants/enumerations';
import {formatArena} from '../i18n/formats';
import {useTranslation} from './useTranslation';

/** The shared enumerations as `{value, label}` options. */
export const useChoices = () => {
  const {t} = useTranslation();
  return useMemo(() => {
    const named = (values, group) =>
      values.map(value => ({value, label: t(`${group}.${value}`)}));
    return {
      kind: named(KINDS, 'kinds'),
      level: named(LEVELS, 'levels'),
      focus: named(FOCUSES, 'focuses'),
      arena: ARENAS.map(value => ({value, label: formatArena(value)})),
    };
  }, [t]);
};

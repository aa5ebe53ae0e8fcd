import identity from 'lodash/identity';
import uniq from 'lodash/uniq';
import {useCallback, useEffect, useState} from 'react';
import {linkedIdsOf} from '../core/library';
import {linkedBuiltInRoutine} from '../core/plans';
import {readItems} from '../stores/exportItems';
import {useTranslation} from './useTranslation';

const NO_LINKS = {status: 'ready', saved: [], linked: new Map(), damaged: 0};

const linksOf = item =>
  uniq(item.exercises?.map(({linkedId}) => linkedId)).filter(Boolean);

const readLinks = async (item, t) => {
  const ids = uniq(linkedIdsOf(item)).filter(id => id !== item.id);
  const {kept: saved, damaged} = await readItems(ids, identity);
  const builtIn = linksOf(item).map(link => [
    link,
    linkedBuiltInRoutine(link, t),
  ]);
  const linked = new Map([...builtIn, ...saved.map(each => [each.id, each])]);
  return {status: 'ready', saved, linked, damaged};
};

/** What a plan links to: `linked` maps each link to its item, and `saved` lists those from the library. */
export const useLinkedItems = item => {
  const {t} = useTranslation();
  const hasLinks = linksOf(item).length > 0;
  const [links, setLinks] = useState({...NO_LINKS, status: 'loading'});

  const load = useCallback(() => {
    readLinks(item, t).then(setLinks, () =>
      setLinks({...NO_LINKS, status: 'failed'}),
    );
  }, [item, t]);
  useEffect(() => {
    if (hasLinks) {
      load();
    }
  }, [hasLinks, load]);

  return {...(hasLinks ? links : NO_LINKS), retry: load};
};

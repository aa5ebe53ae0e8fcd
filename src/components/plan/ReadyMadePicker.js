import {useMemo} from 'react';
import {colours} from '../../constants/theme';
import {foldText, matcherFor} from '../../core/library';
import {exerciseFrom, readyMadeExercises} from '../../core/plans';
import {useTranslation} from '../../hooks/useTranslation';
import {ListRow} from '../ListRow';
import {PickerList} from './PickerList';

/** The exercises that the templates are made of, for a plan of one's own. */
export const ReadyMadePicker = ({onPick}) => {
  const {t} = useTranslation();
  const search = useMemo(() => {
    const choices = readyMadeExercises().map(entry => {
      const fields = exerciseFrom(entry, t);
      const facts = `${t(`gaits.${entry.gait}`)} · ${t(`levels.${entry.level}`)}`;
      const text = foldText(`${fields.name}\n${facts}\n${fields.instructions}`);
      return {key: entry.key, gait: entry.gait, fields, facts, text};
    });
    return query => {
      const matches = matcherFor(query);
      return choices.filter(({text}) => matches(text));
    };
  }, [t]);

  return (
    <PickerList
      search={search}
      renderItem={({item: {gait, fields, facts}}) => (
        <ListRow
          inSheet
          barColour={colours.gait[gait]}
          title={fields.name}
          subtitle={facts}
          onPress={() => onPick(fields)}
        />
      )}
    />
  );
};

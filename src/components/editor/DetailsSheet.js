import {LIMITS} from '../../constants/limits';
import {useChoices} from '../../hooks/useChoices';
import {useDocument, useDocumentActions} from '../../hooks/useDocument';
import {useTextOfDocument} from '../../hooks/useTextOfDocument';
import {useTranslation} from '../../hooks/useTranslation';
import {ChipGroup} from '../ChipGroup';
import {Sheet} from '../Sheet';
import {TextField} from '../TextField';

/** Title, goal, description, level and focus of the open item. */
export const DetailsSheet = ({onClose}) => {
  const {t} = useTranslation();
  const {kind, level, focus} = useDocument();
  const {edit, untitled} = useDocumentActions();
  const choices = useChoices();
  const title = useTextOfDocument('title');
  const goal = useTextOfDocument('goal');
  const description = useTextOfDocument('description');
  const set = name => value => edit(item => ({...item, [name]: value}));

  return (
    <Sheet
      label={t(`kinds.${kind}`)}
      title={t('document.details')}
      onClose={onClose}>
      <TextField
        label={t('fields.title')}
        placeholder={title.value ? undefined : untitled()}
        maxLength={LIMITS.titleChars}
        {...title}
      />
      <TextField
        label={t('fields.goal')}
        placeholder={t('document.goalHint')}
        maxLength={LIMITS.goalChars}
        {...goal}
      />
      <TextField
        label={t('fields.description')}
        multiline
        maxLength={LIMITS.descriptionChars}
        {...description}
      />
      <ChipGroup
        label={t('fields.level')}
        options={choices.level}
        value={level}
        onChange={set('level')}
      />
      <ChipGroup
        multiple
        label={t('fields.focus')}
        options={choices.focus}
        value={focus}
        onChange={set('focus')}
      />
    </Sheet>
  );
};

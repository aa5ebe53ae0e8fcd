import BookOpen from 'lucide-react-native/icons/book-open';
import Link from 'lucide-react-native/icons/link';
import X from 'lucide-react-native/icons/x';
import {LIMITS} from '../../constants/limits';
import {colours} from '../../constants/theme';
import {useLink} from '../../hooks/useLink';
import {useTranslation} from '../../hooks/useTranslation';
import {Button} from '../Button';
import {IconButton} from '../IconButton';
import {Labelled} from '../Labelled';
import {ListRow} from '../ListRow';
import {NumberField} from '../NumberField';
import {TextField} from '../TextField';
import {KIND_ICONS} from '../library';

export const ExerciseFields = ({draft, fallbackName, onChange, onPick}) => {
  const {t} = useTranslation();
  const link = useLink(draft.linkedId);
  // Offered only while there are no words of the user's for it to replace.
  const isBlank = !draft.name && !draft.instructions;

  return (
    <>
      {isBlank && (
        <Button
          compact
          variant="tinted"
          icon={BookOpen}
          label={t('plan.readyMade')}
          onPress={() => onPick('readyMade')}
        />
      )}
      <TextField
        label={t('plan.name')}
        placeholder={fallbackName}
        maxLength={LIMITS.titleChars}
        value={draft.name}
        onChangeText={name => onChange({name})}
      />
      <NumberField
        label={t('plan.minutes')}
        range={LIMITS.exerciseMinutes}
        value={draft.minutes}
        onChange={minutes => onChange({minutes})}
      />
      <TextField
        multiline
        label={t('plan.instructions')}
        placeholder={t('plan.instructionsHint')}
        maxLength={LIMITS.instructionsChars}
        numberOfLines={6}
        value={draft.instructions}
        onChangeText={instructions => onChange({instructions})}
      />
      <Labelled label={t('plan.link.label')}>
        {link ? (
          <ListRow
            inSheet
            icon={KIND_ICONS[link.kind]}
            barColour={colours.kind[link.kind]}
            title={link.title}
            label={t('plan.link.change', {title: link.title})}
            onPress={() => onPick('link')}
            control={
              <IconButton
                icon={X}
                variant="plain"
                label={t('plan.link.remove')}
                onPress={() => onChange({linkedId: null})}
              />
            }
          />
        ) : (
          <ListRow
            inSheet
            icon={Link}
            title={t('plan.link.choose')}
            onPress={() => onPick('link')}
          />
        )}
      </Labelled>
    </>
  );
};

import Play from 'lucide-react-native/icons/play';
import {useLink} from '../../hooks/useLink';
import {useTranslation} from '../../hooks/useTranslation';
import {Button} from '../Button';
import {KIND_ICONS} from '../library';

/** Opens an exercise's course or routine over this screen, or plays a built-in one. */
export const LinkButton = ({exercise, style}) => {
  const {t} = useTranslation();
  const link = useLink(exercise.linkedId);
  const repeatsName = link?.routine && link.title === exercise.name;
  return (
    link && (
      <Button
        compact
        variant="tinted"
        icon={link.routine ? Play : KIND_ICONS[link.kind]}
        label={repeatsName ? t('plan.link.playShort') : link.title}
        aria-label={t(link.routine ? 'plan.link.play' : 'plan.link.open', {
          title: link.title,
        })}
        onPress={link.open}
        style={style}
      />
    )
  );
};

import memoize from 'lodash/memoize';
import BookOpen from 'lucide-react-native/icons/book-open';
import {StyleSheet} from 'react-native';
import {colours, radius, space} from '../../../constants/theme';
import {positionPicture} from '../../../core/routines';
import {useTranslation} from '../../../hooks/useTranslation';
import {IconButton} from '../../IconButton';
import {ListRow} from '../../ListRow';
import {Drawing} from '../../arena';

const PICTURE_PX = 64;
const pictureOf = memoize(key => positionPicture(key, PICTURE_PX));

/** A lateral movement with the horse's position, and the way to its guide. */
export const LateralChoice = ({
  movement: {key, nameKey},
  onChoose,
  onGuide,
}) => {
  const {t} = useTranslation();
  return (
    <ListRow
      inSheet
      title={t(nameKey)}
      label={t(nameKey)}
      subtitle={t(`routine.lateralGist.${key}`)}
      onPress={() => onChoose(key)}
      style={styles.row}
      leading={
        <Drawing
          shapes={pictureOf(key)}
          widthPx={PICTURE_PX}
          heightPx={PICTURE_PX}
          style={styles.picture}
        />
      }
      control={
        <IconButton
          icon={BookOpen}
          variant="plain"
          label={t('routine.guideTo', {movement: t(nameKey)})}
          onPress={() => onGuide(key)}
          style={styles.guide}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  row: {width: '100%'},
  picture: {
    marginVertical: -6,
    marginLeft: -space.sm,
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colours.card,
  },
  guide: {marginHorizontal: space.xs},
});

import {FlatList, StyleSheet} from 'react-native';
import {space} from '../../../constants/theme';
import {
  inJumpingOrder,
  kindOf,
  lineFacts,
  obstacleFacts,
} from '../../../core/course';
import {useTranslation} from '../../../hooks/useTranslation';
import {AppText} from '../../AppText';
import {ListRow} from '../../ListRow';
import {Sheet} from '../../Sheet';
import {ObstacleIcon} from '../ObstacleIcon';

/** The course as a list: to read off heights when building it, and to select without the canvas. */
export const ContentsSheet = ({course, onSelect, onClose}) => {
  const {t} = useTranslation();
  const rows = [
    ...inJumpingOrder(course.obstacles).map(obstacle => ({
      id: obstacle.id,
      title: t(`obstacles.${obstacle.libraryKey}`),
      subtitle: obstacleFacts(obstacle, t),
      leading: (
        <ObstacleIcon kind={kindOf(obstacle)} widthPx={60} heightPx={36} />
      ),
    })),
    ...course.lines.map(line => ({
      id: line.id,
      title: t('common.labelled', {
        label: t('course.ridingLine'),
        value: t('common.metres', {value: line.lengthM}),
      }),
      subtitle: lineFacts(line, t),
      barColour: line.colour,
    })),
  ];

  return (
    <Sheet
      tall
      label={t('kinds.course')}
      title={t('course.contents')}
      onClose={onClose}>
      <FlatList
        data={rows}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <AppText tone="muted">{t('course.contentsEmpty')}</AppText>
        }
        renderItem={({item: {id, ...row}}) => (
          <ListRow inSheet {...row} onPress={() => onSelect(id)} />
        )}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  list: {gap: space.sm, paddingHorizontal: space.xl, paddingBottom: space.xl},
});

import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../constants/theme';
import {OBSTACLES} from '../../../core/course';
import {useBackToClose} from '../../../hooks/useBackToClose';
import {useLatest} from '../../../hooks/useLatest';
import {useTranslation} from '../../../hooks/useTranslation';
import {IconButton} from '../../IconButton';
import {CategoryStrip} from './CategoryStrip';
import {ObstacleTile} from './ObstacleTile';
import {Strip} from './Strip';

export const LibraryPanel = ({tools, placing, category, onCategory}) => {
  const {t} = useTranslation();
  const latestPlacing = useLatest(placing);
  useBackToClose(tools.closeLibrary);
  return (
    <>
      <View style={styles.top}>
        <CategoryStrip category={category} onCategory={onCategory} />
        <IconButton
          icon={X}
          label={t('common.close')}
          onPress={tools.closeLibrary}
        />
      </View>
      <View>
        <Strip key={category}>
          {OBSTACLES.filter(kind => kind.category === category).map(kind => (
            <ObstacleTile key={kind.key} kind={kind} placing={latestPlacing} />
          ))}
        </Strip>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.xs,
    paddingRight: space.lg,
  },
});

import {FlatList, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../../constants/theme';
import {LATERAL_EXERCISES} from '../../core/guide';
import {useSize} from '../../hooks/useSize';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';
import {ExerciseCard} from './ExerciseCard';

export const ExercisesTab = () => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const [size, onLayout] = useSize();
  return (
    <View style={styles.tab} onLayout={onLayout}>
      {size && (
        <FlatList
          data={LATERAL_EXERCISES}
          initialNumToRender={2}
          maxToRenderPerBatch={2}
          ListHeaderComponent={
            <AppText tone="muted">{t('guide.exercisesIntro')}</AppText>
          }
          renderItem={({item}) => (
            <ExerciseCard
              exerciseKey={item.key}
              widthPx={size.widthPx - 2 * (space.lg + space.sm)}
            />
          )}
          contentContainerStyle={[
            styles.list,
            {paddingBottom: insets.bottom + space.xxl},
          ]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tab: {flex: 1, marginTop: space.xs},
  list: {gap: space.md, paddingHorizontal: space.lg, paddingTop: space.sm},
});

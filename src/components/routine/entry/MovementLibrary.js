import {useNavigation} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {space} from '../../../constants/theme';
import {
  MOVEMENT_GROUPS,
  movementSections,
  otherSide,
  recentMovements,
} from '../../../core/routines';
import {useRoutine} from '../../../hooks/useRoutine';
import {useTranslation} from '../../../hooks/useTranslation';
import {Chip} from '../../Chip';
import {EmptyState} from '../../EmptyState';
import {IconButton} from '../../IconButton';
import {SearchField} from '../../SearchField';
import {MovementSection} from './MovementSection';
import {Panel} from './Panel';

export const MovementLibrary = ({
  entry: {step, index, chosenKeys, actions},
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {steps, ride} = useRoutine();
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState(null);
  const recentKeys = recentMovements(chosenKeys, steps.slice(0, index));
  const close = step ? () => actions.showLibrary(false) : actions.close;

  const openGuide = movementKey => {
    const rein = ride.steps[index - 1]?.end.rein ?? 'left';
    const side = movementKey === 'renvers' ? otherSide(rein) : rein;
    navigation.navigate('LateralGuide', {movementKey, side});
  };

  return (
    <Panel covers label={t('routine.library')} onBack={close}>
      <View style={styles.top}>
        <SearchField
          label={t('routine.search')}
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
        <IconButton icon={X} label={t('common.close')} onPress={close} />
      </View>
      {!query && (
        <View
          role="group"
          aria-label={t('routine.showGroup')}
          style={styles.groups}>
          {MOVEMENT_GROUPS.map(each => (
            <Chip
              key={each}
              role="checkbox"
              label={t(`routine.groups.${each}`)}
              selected={each === group}
              onPress={() => setGroup(each === group ? null : each)}
              style={styles.group}
            />
          ))}
        </View>
      )}
      <FlatList
        key={query ? 'found' : group}
        data={movementSections({query, group, recentKeys}, t)}
        keyExtractor={section => section.group}
        initialNumToRender={3}
        windowSize={3}
        maxToRenderPerBatch={1}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.sections}
        ListEmptyComponent={
          <EmptyState
            title={t('library.noMatchTitle')}
            body={t('routine.noMovement', {name: t('movements.custom')})}
          />
        }
        renderItem={({item}) => (
          <MovementSection
            {...item}
            onChoose={actions.choose}
            onGuide={openGuide}
          />
        )}
      />
    </Panel>
  );
};

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  search: {flex: 1},
  groups: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  group: {flexGrow: 1, paddingHorizontal: 10},
  sections: {paddingHorizontal: space.lg},
});

import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../../constants/theme';
import {useRoutine} from '../../hooks/useRoutine';
import {ActionBar} from '../ActionBar';
import {Button} from '../Button';
import {Notice} from '../Notice';

export const PlayBar = ({actions}) => {
  const {t} = useTranslation();
  const {steps, ride} = useRoutine();
  const insets = useSafeAreaInsets();
  const blocking = ride.problems.filter(problem => problem.blocking);
  const isEmpty = !steps.length;
  const lacksLetters = blocking.every(({code}) => code === 'missing-letter');

  return (
    <View style={{paddingBottom: insets.bottom}}>
      {blocking.length > 0 && (
        <Notice
          role="status"
          tone="danger"
          message={t(
            lacksLetters ? 'routine.noPlayLetters' : 'routine.noPlay',
            {
              count: blocking.length,
            },
          )}
          action={{
            label: t('routine.showProblem'),
            onPress: () => actions.select(blocking[0].stepIndex),
          }}
          style={styles.reason}
        />
      )}
      <ActionBar>
        <Button
          variant={isEmpty ? 'primary' : 'secondary'}
          icon={Plus}
          label={t('routine.add')}
          onPress={() => actions.insertAt(steps.length)}
        />
        <Button
          variant={isEmpty ? 'secondary' : 'primary'}
          icon={Play}
          label={t('routine.play')}
          disabled={isEmpty || blocking.length > 0}
          onPress={() => actions.play(0)}
        />
      </ActionBar>
    </View>
  );
};

const styles = StyleSheet.create({
  reason: {
    marginHorizontal: space.lg,
    marginTop: space.sm,
    paddingVertical: space.xs,
    paddingRight: space.xs,
  },
});

import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../../constants/theme';
import {useRoutine} from '../../hooks/useRoutine';
import {useTranslation} from '../../hooks/useTranslation';
import {ActionBar} from '../ActionBar';
import {Button} from '../Button';
import {Notice} from '../Notice';

const Buttons = memo(({stepCount, isBlocked, actions}) => {
  const {t} = useTranslation();
  const isEmpty = !stepCount;
  return (
    <ActionBar>
      <Button
        variant={isEmpty ? 'primary' : 'secondary'}
        icon={Plus}
        label={t('routine.add')}
        onPress={() => actions.insertAt(stepCount)}
      />
      <Button
        variant={isEmpty ? 'secondary' : 'primary'}
        icon={Play}
        label={t('routine.play')}
        disabled={isEmpty || isBlocked}
        onPress={() => actions.play(0)}
      />
    </ActionBar>
  );
});

export const PlayBar = ({actions}) => {
  const {t} = useTranslation();
  const {steps, ride} = useRoutine();
  const insets = useSafeAreaInsets();
  const blocking = ride.problems.filter(problem => problem.blocking);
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
      <Buttons
        stepCount={steps.length}
        isBlocked={blocking.length > 0}
        actions={actions}
      />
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

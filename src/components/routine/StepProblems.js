import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {colours, radius, space} from '../../constants/theme';
import {describeProblem, fixesFor, patchOfFix} from '../../core/routines';
import {usePatchRoutine} from '../../hooks/useRoutine';
import {useSettling} from '../../hooks/useSettling';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';
import {Button} from '../Button';

const Problem = ({problem, routine, fixesAbove}) => {
  const {t} = useTranslation();
  const patch = usePatchRoutine();
  const fixes = fixesFor(problem, routine, routine.ride);
  const stepId = routine.steps[problem.stepIndex].id;
  const apply = key =>
    patch(latest => patchOfFix(latest, {stepId, code: problem.code, key}));
  const tone = problem.blocking ? 'danger' : 'warning';
  const Icon = problem.blocking ? CircleAlert : Lightbulb;

  return (
    <View
      testID={problem.blocking ? 'step-fault' : 'step-advice'}
      style={[
        styles.box,
        fixesAbove && styles.upwards,
        {backgroundColor: colours[`${tone}Tint`]},
      ]}>
      <View style={styles.message}>
        <Icon size={18} color={colours[tone]} aria-hidden />
        <AppText variant="caption" tone={tone} style={styles.text}>
          {describeProblem(problem, t)}
        </AppText>
      </View>
      {fixes.length > 0 && (
        <View style={styles.fixes}>
          {fixes.map(fix => (
            <Button
              key={fix.key}
              compact
              variant="secondary"
              label={t(`fixes.${fix.key}`, fix.values)}
              onPress={() => apply(fix.key)}
              style={styles.fix}
            />
          ))}
        </View>
      )}
    </View>
  );
};

const Problems = memo(({problems, style, ...rest}) => (
  <View style={[styles.list, style]}>
    {problems.map(problem => (
      <Problem key={problem.code} problem={problem} {...rest} />
    ))}
  </View>
));

/**
 * A step's faults and advice, if it has `problems`, each with its one-tap fixes.
 * Finding a fix plans rides, so a new problem follows its edit by a moment.
 */
export const StepProblems = props => {
  const [now, settled] = useSettling(props);
  return now.problems && settled.problems && <Problems {...settled} />;
};

const styles = StyleSheet.create({
  list: {gap: space.xs},
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    padding: space.sm,
    borderRadius: radius.field,
  },
  upwards: {flexWrap: 'wrap-reverse'},
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 190,
    flexDirection: 'row',
    gap: space.sm,
  },
  text: {flex: 1},
  fixes: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 6,
  },
  fix: {maxWidth: '100%', paddingHorizontal: space.md},
});

import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import {totalMinutes} from '../../core/plans';
import {useDocument} from '../../hooks/useDocument';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';
import {Figures} from '../Figures';
import {Tappable} from '../Tappable';
import {DetailsSheet} from '../editor';
import {describeLevelAndFocus} from './describeLevelAndFocus';

/** What the lesson is for, which a tap edits, and how long it takes. */
export const PlanSummary = memo(() => {
  const {t} = useTranslation();
  const plan = useDocument();
  const [showsDetails, setShowsDetails] = useState(false);
  const tags = describeLevelAndFocus(plan, t);
  const goal = plan.goal || t('plan.addGoal');

  return (
    <View style={styles.summary}>
      <Tappable
        label={[tags, goal].join(', ')}
        onPress={() => setShowsDetails(true)}
        style={styles.details}>
        <AppText variant="label" tone="accentInk">
          {tags}
        </AppText>
        <AppText tone={plan.goal ? 'ink' : 'muted'}>{goal}</AppText>
        {plan.description ? (
          <AppText variant="caption" tone="muted" numberOfLines={3}>
            {plan.description}
          </AppText>
        ) : null}
      </Tappable>
      <Figures
        figures={[
          {
            label: t('plan.total'),
            value: t('common.minutes', {value: totalMinutes(plan.exercises)}),
            testID: 'plan-total',
          },
          {label: t('plan.exercises'), value: plan.exercises.length},
        ]}
      />
      {showsDetails && <DetailsSheet onClose={() => setShowsDetails(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  summary: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
  details: {gap: space.xs},
});

import {ScrollView, StyleSheet} from 'react-native';
import {fonts, space} from '../../constants/theme';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';
import {LinkedDiagram} from './LinkedDiagram';

/** One exercise, in type that can be read at arm's length. */
export const FollowedExercise = ({exercise, number, total}) => {
  const {t} = useTranslation();
  const {name, minutes, instructions, linkedId} = exercise;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <AppText variant="strong" tone="accentInk">
        {[
          t('plan.position', {number, total}),
          t('common.minutes', {value: minutes}),
        ].join(' · ')}
      </AppText>
      <AppText variant="title" role="heading" aria-level={1}>
        {name}
      </AppText>
      {linkedId && <LinkedDiagram exercise={exercise} />}
      <AppText variant="heading" style={styles.instructions}>
        {instructions}
      </AppText>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
  instructions: {
    marginTop: space.xs,
    fontFamily: fonts.regular,
    lineHeight: 31,
  },
});

import truncate from 'lodash/truncate';
import {StyleSheet} from 'react-native';
import {space} from '../../constants/theme';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';
import {ListRow} from '../ListRow';
import {LinkButton} from './LinkButton';

const TWO_LINES = {length: 58, separator: /[,.:;]? /, omission: '…'};

export const ExerciseRow = ({exercise, number, onEdit, ...rest}) => {
  const {t} = useTranslation();
  const minutes = t('common.minutes', {value: exercise.minutes});
  return (
    <ListRow
      testID="exercise-row"
      label={[exercise.name, minutes].join(', ')}
      title={exercise.name}
      subtitle={truncate(exercise.instructions.replace(/\s+/g, ' '), TWO_LINES)}
      leading={
        <AppText variant="caption" tone="muted" style={styles.number}>
          {number}
        </AppText>
      }
      trailing={<AppText variant="strong">{minutes}</AppText>}
      onPress={() => onEdit(exercise)}
      {...rest}>
      {exercise.linkedId && (
        <LinkButton exercise={exercise} style={styles.link} />
      )}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  number: {minWidth: 14, textAlign: 'center'},
  link: {
    alignSelf: 'flex-start',
    marginLeft: 36,
    marginRight: space.md,
    marginBottom: 10,
  },
});

import Play from 'lucide-react-native/icons/play';
import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import {LATERAL_EXERCISES} from '../../core/guide';
import {useExerciseActions} from '../../hooks/useExerciseActions';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';
import {ListRow} from '../ListRow';
import {HoofLegend} from '../simulation';
import {FactTable} from './FactTable';
import {Passage} from './Passage';
import {Points} from './Points';

export const AboutText = ({demonstration: {key, gait}}) => {
  const {t} = useTranslation();
  const {play} = useExerciseActions();
  const topic = `guide.topics.${key}`;
  const passage = name => (
    <Passage
      heading={t(`guide.headings.${name}`)}
      text={t(`${topic}.${name}`)}
    />
  );
  return (
    <>
      <View style={styles.key}>
        <HoofLegend />
        <AppText variant="caption" tone="muted">
          {t('guide.key')}
        </AppText>
      </View>
      {passage('purpose')}
      <FactTable keys={[key]} gait={gait} />
      <Passage heading={t('guide.headings.ready')}>
        <Points ticks textKey={`${topic}.ready`} />
      </Passage>
      <Passage heading={t('guide.headings.ride')}>
        <Points textKey={`${topic}.ride`} />
      </Passage>
      {passage('feel')}
      {passage('next')}
      <Passage heading={t('guide.headings.practise')}>
        {LATERAL_EXERCISES.filter(({teaches}) => teaches.includes(key)).map(
          exercise => (
            <ListRow
              key={exercise.key}
              icon={Play}
              label={t('guide.watch', {title: t(exercise.titleKey)})}
              title={t(exercise.titleKey)}
              subtitle={t(exercise.goalKey)}
              onPress={() => play(exercise.key)}
            />
          ),
        )}
      </Passage>
    </>
  );
};

const styles = StyleSheet.create({key: {gap: space.sm}});

import {StyleSheet, View} from 'react-native';
import {colours, space} from '../../constants/theme';
import {exerciseFrom} from '../../core/plans';
import {useTemplateCopy} from '../../hooks/useTemplateCopy';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Sheet} from '../Sheet';
import {describeTemplate} from './describeTemplate';

/** The whole lesson to read before taking a copy of it. */
export const TemplateSheet = ({template, onClose}) => {
  const {t} = useTranslation();
  const {title, goal, tags, size} = describeTemplate(template, t);
  const openCopy = useTemplateCopy(template);

  const renderExercise = (entry, index) => {
    const {name, minutes, instructions, linkedId} = exerciseFrom(entry, t);
    const facts = [
      t('common.minutes', {value: minutes}),
      t(`gaits.${entry.gait}`),
      linkedId && t('templates.animated'),
    ];
    return (
      <View key={index} role="listitem" style={styles.exercise}>
        <View
          style={[styles.bar, {backgroundColor: colours.gait[entry.gait]}]}
        />
        <View style={styles.words}>
          <AppText variant="label">{facts.filter(Boolean).join(' · ')}</AppText>
          <AppText variant="strong">{name}</AppText>
          <AppText variant="caption" tone="muted">
            {instructions}
          </AppText>
        </View>
      </View>
    );
  };

  return (
    <Sheet
      label={tags}
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t('templates.use')}
          onPress={() => {
            onClose();
            openCopy();
          }}
          style={styles.use}
        />
      }>
      {/* Focusable, so that a keyboard can scroll a sheet with no controls in it. */}
      <View tabIndex={0} style={styles.summary}>
        <AppText>{goal}</AppText>
        <AppText variant="strong">{size}</AppText>
      </View>
      <View role="list" style={styles.list}>
        {template.exercises.map(renderExercise)}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  summary: {gap: space.xs},
  list: {gap: space.lg},
  exercise: {flexDirection: 'row', gap: space.md},
  bar: {width: 5, borderRadius: 3},
  words: {flex: 1, gap: 2},
  use: {flex: 1},
});

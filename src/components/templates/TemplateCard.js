import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {colours, radius, space} from '../../constants/theme';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';
import {Tappable} from '../Tappable';
import {GaitProfile} from './GaitProfile';
import {describeTemplate} from './describeTemplate';

export const TemplateCard = memo(({template, onOpen}) => {
  const {t} = useTranslation();
  const {title, goal, tags, size} = describeTemplate(template, t);
  return (
    <Tappable
      testID="template-card"
      label={[title, tags, size].join(', ')}
      onPress={() => onOpen(template)}
      style={styles.card}>
      <AppText variant="label" tone="accentInk">
        {tags}
      </AppText>
      <AppText variant="heading">{title}</AppText>
      <AppText variant="caption" tone="muted">
        {goal}
      </AppText>
      <View style={styles.foot}>
        <AppText variant="control" style={styles.size}>
          {size}
        </AppText>
        <GaitProfile exercises={template.exercises} style={styles.profile} />
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colours.card,
  },
  foot: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.md,
    marginTop: space.xs,
  },
  size: {flex: 1},
  profile: {width: '40%', marginBottom: 3},
});

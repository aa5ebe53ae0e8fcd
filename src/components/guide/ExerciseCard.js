import Copy from 'lucide-react-native/icons/copy-plus';
import Play from 'lucide-react-native/icons/play';
import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {palettes} from '../../constants/stageTheme';
import {space} from '../../constants/theme';
import {builtInRoutine, exerciseDiagram} from '../../core/guide';
import {formatClock} from '../../core/typedValues';
import {useExerciseActions} from '../../hooks/useExerciseActions';
import {useTranslation} from '../../hooks/useTranslation';
import {formatArena} from '../../i18n/formats';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Card} from '../Card';
import {Drawing} from '../arena';

export const ExerciseCard = memo(({exerciseKey, widthPx}) => {
  const {t} = useTranslation();
  const {play, copy} = useExerciseActions();
  const routine = useMemo(
    () => builtInRoutine(exerciseKey, t),
    [exerciseKey, t],
  );
  const diagram = useMemo(
    () => exerciseDiagram(routine, widthPx, palettes.stage),
    [routine, widthPx],
  );
  const {title, description, level, arena, totalSec} = routine;
  return (
    <View testID="lateral-exercise">
      <Card style={styles.card}>
        <View>
          <AppText variant="label">
            {[
              t(`levels.${level}`),
              formatArena(arena),
              formatClock(totalSec),
            ].join(' · ')}
          </AppText>
          <AppText variant="heading" role="heading" aria-level={2}>
            {title}
          </AppText>
        </View>
        <Drawing {...diagram} style={styles.diagram} />
        <AppText tone="muted">{description}</AppText>
        <View style={styles.actions}>
          <Button
            compact
            variant="tinted"
            icon={Copy}
            label={t('guide.copy')}
            aria-label={t('common.labelled', {
              label: t('guide.copy'),
              value: title,
            })}
            onPress={() => copy(exerciseKey)}
            style={styles.action}
          />
          <Button
            compact
            icon={Play}
            label={t('simulation.play')}
            aria-label={t('guide.watch', {title})}
            onPress={() => play(exerciseKey)}
            style={styles.action}
          />
        </View>
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {gap: space.md},
  diagram: {alignSelf: 'center'},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  action: {flexGrow: 1},
});

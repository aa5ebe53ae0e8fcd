import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space, stageColours} from '../../constants/theme';
import {describeStep} from '../../core/routines';
import {formatClock} from '../../core/typedValues';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';
import {Tappable} from '../Tappable';

export const MovementRow = memo(
  ({step, ridden, index, heightPx, isCurrent, isHidden, onChoose}) => {
    const {t} = useTranslation();
    const {title, summary, gait} = isHidden
      ? {title: t('simulation.hidden')}
      : describeStep(step, ridden, t);
    return (
      <Tappable
        label={[index + 1, title, summary].filter(Boolean).join(', ')}
        aria-current={isCurrent}
        onPress={() => onChoose(index)}
        style={[styles.row, {height: heightPx}, isCurrent && styles.current]}>
        <AppText
          variant="caption"
          tone="muted"
          style={[styles.figure, styles.number]}>
          {index + 1}
        </AppText>
        <View
          style={[
            styles.bar,
            {backgroundColor: stageColours.gait[gait] ?? stageColours.hairline},
          ]}
        />
        <View style={styles.words}>
          <AppText
            variant="control"
            tone={isHidden ? 'muted' : 'ink'}
            numberOfLines={1}>
            {title}
          </AppText>
          {summary ? (
            <AppText variant="caption" tone="muted" numberOfLines={1}>
              {summary}
            </AppText>
          ) : null}
        </View>
        <AppText variant="caption" tone="muted" style={styles.figure}>
          {formatClock(ridden.startSec)}
        </AppText>
      </Tappable>
    );
  },
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: space.xs,
    paddingRight: space.md,
    borderRadius: radius.field,
  },
  current: {backgroundColor: stageColours.accentTint},
  number: {minWidth: 26, textAlign: 'right'},
  figure: {fontVariant: ['tabular-nums']},
  bar: {width: 4, height: 32, borderRadius: radius.pill},
  words: {flex: 1},
});

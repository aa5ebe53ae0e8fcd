import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space, stageColours} from '../../constants/theme';
import {countAt} from '../../core/dressage';
import {readerOf} from '../../core/playback';
import {useSampled} from '../../hooks/useSampled';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';

/** What a rider counts: "Change 3 of 5". */
export const Count = memo(({ride, sec}) => {
  const {t} = useTranslation();
  const readRide = readerOf(ride);
  const counted = useSampled(() => {
    'worklet';
    const count = countAt(readRide(), sec.value);
    return count ? `${count.kind} ${count.index} ${count.total}` : '';
  });
  const [kind, index, total] = counted.split(' ');
  return kind ? (
    <View style={styles.pill}>
      <AppText variant="control" testID="count" style={styles.figures}>
        {t(`simulation.counts.${kind}`, {index, total})}
      </AppText>
    </View>
  ) : null;
});

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: stageColours.accent,
  },
  figures: {fontVariant: ['tabular-nums'], fontSize: 12, lineHeight: 14},
});

import {useNavigation} from '@react-navigation/native';
import maxBy from 'lodash/maxBy';
import BookOpen from 'lucide-react-native/icons/book-open';
import {useEffect} from 'react';
import {AccessibilityInfo, Platform, StyleSheet, View} from 'react-native';
import {radius, stageColours} from '../../constants/theme';
import {describeStep} from '../../core/routines';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {Count} from './Count';
import {MusicLine} from './MusicLine';

const LONG_TITLE_CHARS = 22;
const NOTE_LINES = 5;

// Android drops a view that only lays out its children, and its live region with it.
const LIVE = {'aria-live': 'polite', collapsable: false};

const aheadText = (next, {mode, waiting, ended}, t) => {
  if (!next) {
    return t(ended ? 'simulation.finished' : 'simulation.lastMovement');
  }
  if (mode === 'rehearse') {
    return t(waiting ? 'simulation.recall' : 'simulation.rehearsing');
  }
  return t('simulation.upNext', {movement: next.title, where: next.where});
};

export const Caption = ({routine, ride, playback}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sec, stepIndex, waiting} = playback;
  const describe = index =>
    routine.steps[index] &&
    describeStep(routine.steps[index], ride.steps[index], t);
  const {title, summary, note, gait} = describe(stepIndex);
  const ahead = aheadText(describe(stepIndex + 1), playback, t);
  const longestNote = maxBy(routine.steps, step => step.note?.length)?.note;

  // iOS has no live regions.
  const spoken = [title, summary, note, ahead].filter(Boolean).join('. ');
  useEffect(() => {
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(spoken);
    }
  }, [spoken]);

  const {lateral, side} = ride.steps[stepIndex];
  const openGuide = () =>
    navigation.navigate('LateralGuide', {movementKey: lateral, side});

  return (
    <View testID="caption">
      {routine.freestyle && <MusicLine routine={routine} sec={sec} />}
      <View style={styles.row}>
        <View
          style={[styles.bar, {backgroundColor: stageColours.gait[gait]}]}
        />
        <View {...LIVE} aria-atomic style={styles.fill}>
          <AppText
            variant={title.length > LONG_TITLE_CHARS ? 'strong' : 'heading'}
            testID="movement-title"
            numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" numberOfLines={2}>
            {summary}
          </AppText>
        </View>
        {lateral && (
          <IconButton
            icon={BookOpen}
            label={t('simulation.openGuide', {movement: title})}
            onPress={openGuide}
          />
        )}
      </View>
      {longestNote ? (
        <View {...LIVE}>
          {/* Holds the room for the longest note, so that the stage keeps its size. */}
          <AppText
            aria-hidden
            variant="caption"
            numberOfLines={NOTE_LINES}
            style={styles.spacer}>
            {longestNote}
          </AppText>
          <AppText
            variant="caption"
            tone="warning"
            numberOfLines={NOTE_LINES}
            style={StyleSheet.absoluteFill}>
            {note}
          </AppText>
        </View>
      ) : null}
      <View
        {...LIVE}
        aria-live={waiting ? 'polite' : 'off'}
        style={[styles.row, styles.ahead]}>
        <AppText
          variant="caption"
          tone={waiting ? 'accentInk' : 'muted'}
          numberOfLines={1}
          style={styles.fill}>
          {ahead}
        </AppText>
        <Count ride={ride} sec={sec} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 64},
  ahead: {minHeight: 22},
  fill: {flex: 1},
  bar: {width: 5, height: 40, borderRadius: radius.pill},
  spacer: {opacity: 0},
});

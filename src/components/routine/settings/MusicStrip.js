import uniq from 'lodash/uniq';
import {StyleSheet, View} from 'react-native';
import {colours, space} from '../../../constants/theme';
import {gaitSpans, musicLanes, sectionName} from '../../../core/routines';
import {formatClock} from '../../../core/typedValues';
import {useDocument} from '../../../hooks/useDocument';
import {useRoutine} from '../../../hooks/useRoutine';
import {useTranslation} from '../../../hooks/useTranslation';
import {AppText} from '../../AppText';

// A shorter section would show only a sliver of its name.
const NAMED_FROM_SHARE = 0.08;

/** The music over the gaits, on one time line, with a mark at the target. */
export const MusicStrip = () => {
  const {t} = useTranslation();
  const sections = useDocument(item => item.musicSections);
  const targetSec = useDocument(item => item.targetSec);
  const {ride} = useRoutine();
  const spans = gaitSpans(ride);
  if (!spans.length && !sections.length) {
    return null;
  }
  const wholeSec = Math.max(
    ride.totalSec,
    targetSec,
    ...sections.map(({endSec}) => endSec),
  );
  const share = seconds => `${(100 * seconds) / wholeSec}%`;
  const placed = ({startSec, endSec}) => ({
    left: share(startSec),
    width: share(endSec - startSec),
  });

  return (
    <View
      accessible
      role="img"
      aria-label={t('freestyle.strip')}
      style={styles.strip}>
      <View style={styles.lanes}>
        {musicLanes(sections).map((lane, laneIndex) => (
          <View key={laneIndex} style={styles.music}>
            {lane.map(section => (
              <View
                key={section.id}
                style={[styles.block, styles.section, placed(section)]}>
                {(section.endSec - section.startSec) / wholeSec >
                  NAMED_FROM_SHARE && (
                  <AppText
                    variant="caption"
                    tone="accentInk"
                    numberOfLines={1}
                    allowFontScaling={false}>
                    {sectionName(sections, section.index, t)}
                  </AppText>
                )}
              </View>
            ))}
          </View>
        ))}
        <View style={styles.gaits}>
          {spans.map(span => (
            <View
              key={span.startSec}
              style={[
                styles.block,
                placed(span),
                {backgroundColor: colours.gait[span.gait]},
              ]}
            />
          ))}
        </View>
        {targetSec && (
          <View style={[styles.target, {left: share(targetSec)}]} />
        )}
      </View>
      <View style={styles.legend}>
        {uniq(spans.map(({gait}) => gait)).map(gait => (
          <View key={gait} style={styles.key}>
            <View style={[styles.dot, {backgroundColor: colours.gait[gait]}]} />
            <AppText variant="caption" tone="muted">
              {t(`gaits.${gait}`)}
            </AppText>
          </View>
        ))}
        <AppText variant="caption" tone="muted" style={styles.end}>
          {formatClock(wholeSec)}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {gap: 6, paddingTop: space.xs},
  lanes: {gap: 3},
  music: {height: 26},
  gaits: {
    height: 14,
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: colours.control,
  },
  block: {position: 'absolute', top: 0, bottom: 0},
  section: {
    justifyContent: 'center',
    overflow: 'hidden',
    paddingLeft: space.xs,
    borderWidth: 1,
    borderColor: colours.accent,
    borderRadius: 6,
    backgroundColor: colours.accentTint,
  },
  target: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: 2,
    marginLeft: -1,
    backgroundColor: colours.ink,
  },
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md},
  key: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  dot: {width: 8, height: 8, borderRadius: 4},
  end: {flexGrow: 1, textAlign: 'right'},
});

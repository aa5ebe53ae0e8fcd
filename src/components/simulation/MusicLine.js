import Flag from 'lucide-react-native/icons/flag';
import Music from 'lucide-react-native/icons/music';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, stageColours} from '../../constants/theme';
import {musicSectionAt} from '../../core/playback';
import {sectionName} from '../../core/routines';
import {formatClock} from '../../core/typedValues';
import {useShownSec} from '../../hooks/useShownSec';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';

/** In a freestyle, the music that is playing and the target time. */
export const MusicLine = memo(({routine, sec}) => {
  const {t} = useTranslation();
  const shownSec = useShownSec(sec, true);
  const section = musicSectionAt(routine, shownSec);
  const {musicSections, targetSec} = routine;
  const name =
    section && sectionName(musicSections, musicSections.indexOf(section), t);

  return (
    <View style={styles.line}>
      <Music
        size={14}
        color={section ? stageColours.accentInk : stageColours.muted}
        aria-hidden
      />
      <AppText
        variant="caption"
        tone={section ? 'accentInk' : 'muted'}
        numberOfLines={1}
        testID="music"
        style={styles.name}>
        {name ?? t('simulation.noMusic')}
      </AppText>
      {targetSec ? (
        <>
          <Flag size={14} color={stageColours.warning} aria-hidden />
          <AppText
            variant="caption"
            tone={shownSec > targetSec ? 'warning' : 'muted'}>
            {t('simulation.target', {time: formatClock(targetSec)})}
          </AppText>
        </>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingTop: space.xs,
  },
  name: {flex: 1},
});

import Maximize from 'lucide-react-native/icons/maximize';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {colours, radius, space} from '../../constants/theme';
import {useCourseGesture} from '../../hooks/useCourseGesture';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {Readout} from './canvas/Readout';
import {World} from './canvas/World';

const HINTS = {overview: 'course.emptyHint', library: 'course.libraryHint'};

export const CourseCanvas = ({course, camera, tools, carried}) => {
  const {t} = useTranslation();
  const gesture = useCourseGesture(course, camera, tools);
  const isEmpty = !course.obstacles.length && !course.lines.length && !carried;

  return (
    <View ref={camera.viewRef} onLayout={camera.onLayout} style={styles.window}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('course.plan', {
            width: course.arenaWidthM,
            length: course.arenaLengthM,
          })}
          collapsable={false}
          style={styles.surface}>
          {camera.rested && <World {...{course, camera, tools, carried}} />}
        </View>
      </GestureDetector>
      {isEmpty && HINTS[tools.panel] && (
        <View style={[StyleSheet.absoluteFill, styles.middle]}>
          <AppText variant="caption" tone="muted" style={styles.hint}>
            {t(HINTS[tools.panel])}
          </AppText>
        </View>
      )}
      <Readout preview={tools.preview} />
      <View style={styles.zoom}>
        {camera.zoomedIn && (
          <IconButton
            icon={Maximize}
            label={t('course.fit')}
            onPress={camera.fit}
          />
        )}
        <IconButton
          icon={ZoomIn}
          label={t('course.zoomIn')}
          onPress={() => camera.zoomInOn(tools.obstacle)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  window: {flex: 1, overflow: 'hidden'},
  surface: {flex: 1},
  middle: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  hint: {
    maxWidth: 148,
    padding: space.sm,
    borderRadius: radius.field,
    backgroundColor: colours.card,
    textAlign: 'center',
  },
  zoom: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});

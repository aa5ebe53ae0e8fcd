import {useTranslation} from 'react-i18next';
import {StyleSheet, Text, View} from 'react-native';
import {useStore} from 'zustand';
import {colours, radius, space, type} from '../../../constants/theme';

const describe = ({obstacle, line}, t) =>
  obstacle
    ? t('course.pose', {
        across: obstacle.x,
        along: obstacle.y,
        angle: obstacle.rotationDeg,
      })
    : t('common.metres', {value: line.lengthM});

/** The figures of a drag in progress, at the top where no hand hides them. */
export const Readout = ({preview}) => {
  const {t} = useTranslation();
  const shown = useStore(preview);
  return (
    shown && (
      <View style={styles.pill}>
        <Text testID="course-readout" style={styles.text}>
          {describe(shown, t)}
        </Text>
      </View>
    )
  );
};

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colours.ink,
    pointerEvents: 'none',
  },
  text: {...type.control, color: colours.card, fontVariant: ['tabular-nums']},
});

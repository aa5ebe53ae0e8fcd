import round from 'lodash/round';
import throttle from 'lodash/throttle';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {colours, radius, space} from '../../../constants/theme';
import {useTranslation} from '../../../hooks/useTranslation';
import {formatNumber} from '../../../i18n/formats';
import {movingLayerStyle} from '../../../services/canvasHost';
import {AppText} from '../../AppText';

// Digits that change with every frame cannot be read.
const REFRESH_MS = 100;

const describe = ({obstacle, line}, t) =>
  obstacle
    ? t('course.pose', {
        across: formatNumber(round(obstacle.x, 1)),
        along: formatNumber(round(obstacle.y, 1)),
        angle: obstacle.rotationDeg,
      })
    : t('common.metres', {value: line.lengthM});

/** The figures of a drag in progress, at the top where no hand hides them. */
export const Readout = ({preview}) => {
  const {t} = useTranslation();
  const [shown, setShown] = useState(null);
  useEffect(
    () => preview.subscribe(throttle(state => setShown(state), REFRESH_MS)),
    [preview],
  );

  return (
    shown && (
      <View style={[styles.pill, movingLayerStyle]}>
        <AppText
          variant="control"
          tone="card"
          testID="course-readout"
          style={styles.text}>
          {describe(shown, t)}
        </AppText>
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
  text: {fontVariant: ['tabular-nums']},
});

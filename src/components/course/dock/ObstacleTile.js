import {memo, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {colours, radius, space} from '../../../constants/theme';
import {kindMeasure} from '../../../core/course';
import {useTranslation} from '../../../hooks/useTranslation';
import {preventFlings} from '../../../services/canvasHost';
import {AppText} from '../../AppText';
import {Tappable} from '../../Tappable';
import {ObstacleIcon} from '../ObstacleIcon';

// Upwards lifts the obstacle out; sideways is left to the strip's scrolling.
const LIFT_PX = 8;

/** `placing` is a ref, so that a change to the course does not draw every tile again. */
export const ObstacleTile = memo(({kind, placing}) => {
  const {t} = useTranslation();
  const [lifted, setLifted] = useState(false);
  // A browser follows a mouse drag with a click, which must not place a second one.
  const wasDragged = useRef(false);
  const view = useRef(null);
  useEffect(() => preventFlings(view.current, () => wasDragged.current), []);

  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetY: -LIFT_PX,
    onBegin: () => {
      wasDragged.current = false;
    },
    onActivate: () => {
      wasDragged.current = true;
      setLifted(true);
      placing.current.lift(kind);
    },
    onUpdate: event => placing.current.move(event),
    onDeactivate: event => {
      setLifted(false);
      placing.current.drop(event);
    },
  });

  const place = () => {
    if (!wasDragged.current) {
      placing.current.placeInView(kind);
    }
    wasDragged.current = false;
  };

  const name = t(`obstacles.${kind.key}`);
  return (
    <GestureDetector gesture={drag} touchAction="pan-x">
      <View ref={view} collapsable={false}>
        <Tappable
          label={name}
          onPress={place}
          style={[styles.tile, lifted && styles.lifted]}>
          <ObstacleIcon kind={kind} widthPx={80} heightPx={52} />
          <AppText variant="control">{name}</AppText>
          <AppText variant="caption" tone="muted">
            {kindMeasure(kind, t)}
          </AppText>
        </Tappable>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colours.ground,
  },
  lifted: {backgroundColor: colours.accentTint},
});

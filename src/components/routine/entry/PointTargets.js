import upperFirst from 'lodash/upperFirst';
import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {TOUCH_PX, colours, radius} from '../../../constants/theme';
import {letterCentre} from '../../../core/drawing';
import {lettersOf, movementOf} from '../../../core/dressage';
import {
  PICKER_INSET_PX,
  isSamePoint,
  pointName,
  targetCentres,
} from '../../../core/routines';
import {useSteady} from '../../../hooks/useSteady';
import {useTranslation} from '../../../hooks/useTranslation';
import {AppText} from '../../AppText';
import {Tappable} from '../../Tappable';

const around = (x, y) => ({left: x - TOUCH_PX / 2, top: y - TOUCH_PX / 2});

const Letter = memo(({name, x, y, isLit}) => (
  <View aria-hidden style={[styles.target, around(x, y)]}>
    <AppText
      variant={isLit ? 'strong' : 'caption'}
      tone={isLit ? 'accentInk' : 'muted'}
      allowFontScaling={false}>
      {name}
    </AppText>
  </View>
));

// `look` is quiet, lit, chosen, or ringed: chosen, with the horse standing in it.
const TONES = {
  quiet: 'muted',
  lit: 'accentInk',
  chosen: 'onAccent',
  ringed: 'accentInk',
};

const Target = memo(({name, x, y, look, onPick}) => {
  const {t} = useTranslation();
  const isLetter = name.length === 1;
  return (
    <Tappable
      label={upperFirst(pointName(name, t))}
      aria-current={look === 'chosen' || look === 'ringed'}
      onPress={() => onPick(name)}
      style={[styles.target, around(x, y)]}>
      <View style={[styles.ring, !isLetter && styles.small, styles[look]]}>
        {isLetter && (
          <AppText
            variant="control"
            tone={TONES[look]}
            allowFontScaling={false}>
            {name}
          </AppText>
        )}
      </View>
    </Tappable>
  );
});

/** A ring on each point that can be tapped, and the other letters without one. */
export const PointTargets = ({layout, kind, points, step, slot, onPick}) => {
  const {t} = useTranslation();
  const pick = useSteady(onPick);
  const centres = useMemo(() => targetCentres(layout, kind), [layout, kind]);
  const isAt = (name, which) => isSamePoint(name, step[which], layout.arena);
  const isOnLine = name => ['from', 'via', 'to'].some(each => isAt(name, each));
  const standsThere = movementOf(step.movementKey).ends === 'spot';
  const lookOf = ({name, advised}) => {
    if (isAt(name, slot)) {
      return standsThere ? 'ringed' : 'chosen';
    }
    return advised || isOnLine(name) ? 'lit' : 'quiet';
  };
  const plainLetters = lettersOf(layout.arena).filter(letter =>
    points.every(({name}) => name !== letter.name),
  );

  return (
    <View
      role="group"
      aria-label={t('routine.points')}
      style={StyleSheet.absoluteFill}>
      {plainLetters.map(letter => {
        const {x, y} = letterCentre(layout, letter);
        return (
          <Letter
            key={letter.name}
            name={letter.name}
            x={x + PICKER_INSET_PX}
            y={y + PICKER_INSET_PX}
            isLit={isOnLine(letter.name)}
          />
        );
      })}
      {points.map(point => (
        <Target
          key={point.name}
          name={point.name}
          {...centres[point.name]}
          look={lookOf(point)}
          onPick={pick}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TOUCH_PX,
    height: TOUCH_PX,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: 29,
    height: 29,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colours.accent,
    borderRadius: radius.pill,
  },
  small: {width: 20, height: 20},
  quiet: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colours.switchOff,
  },
  ringed: {borderWidth: 2.5},
  lit: {
    // See-through, so that the line and the horse show beneath.
    backgroundColor: `${colours.accentTint}B3`,
  },
  chosen: {backgroundColor: colours.accent},
});

import upperFirst from 'lodash/upperFirst';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TOUCH_PX, colours, radius} from '../../../constants/theme';
import {letterCentre} from '../../../core/drawing';
import {lettersOf} from '../../../core/dressage';
import {
  PICKER_INSET_PX,
  isSamePoint,
  pointName,
  targetCentres,
} from '../../../core/routines';
import {AppText} from '../../AppText';
import {Tappable} from '../../Tappable';

const around = ({x, y}, insetPx = 0) => ({
  left: x + insetPx - TOUCH_PX / 2,
  top: y + insetPx - TOUCH_PX / 2,
});

/** A ring on each point that can be tapped, and the other letters without one. */
export const PointTargets = ({layout, kind, points, step, slot, onPick}) => {
  const {t} = useTranslation();
  const centres = targetCentres(layout, kind);
  const isAt = (name, which) => isSamePoint(name, step[which], layout.arena);
  const isOnLine = name => ['from', 'via', 'to'].some(each => isAt(name, each));
  const plainLetters = lettersOf(layout.arena).filter(letter =>
    points.every(({name}) => name !== letter.name),
  );

  return (
    <View
      role="group"
      aria-label={t('routine.points')}
      style={StyleSheet.absoluteFill}>
      {plainLetters.map(letter => (
        <View
          key={letter.name}
          aria-hidden
          style={[
            styles.target,
            around(letterCentre(layout, letter), PICKER_INSET_PX),
          ]}>
          <AppText
            variant={isOnLine(letter.name) ? 'strong' : 'caption'}
            tone={isOnLine(letter.name) ? 'accentInk' : 'muted'}
            allowFontScaling={false}>
            {letter.name}
          </AppText>
        </View>
      ))}
      {points.map(({name, advised}) => {
        const isChosen = isAt(name, slot);
        const isLit = advised || isOnLine(name);
        return (
          <Tappable
            key={name}
            label={upperFirst(pointName(name, t))}
            aria-current={isChosen}
            onPress={() => onPick(name)}
            style={[styles.target, around(centres[name])]}>
            <View
              style={[
                styles.ring,
                kind !== 'letter' && styles.small,
                isLit && styles.lit,
                isChosen && styles.chosen,
              ]}>
              {kind === 'letter' && (
                <AppText
                  variant="control"
                  tone={isChosen ? 'onAccent' : isLit ? 'accentInk' : 'muted'}
                  allowFontScaling={false}>
                  {name}
                </AppText>
              )}
            </View>
          </Tappable>
        );
      })}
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
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colours.switchOff,
    borderRadius: radius.pill,
  },
  small: {width: 20, height: 20},
  lit: {
    borderWidth: 1.5,
    borderStyle: 'solid',
    borderColor: colours.accent,
    // See-through, so that the line and the horse show beneath.
    backgroundColor: `${colours.accentTint}B3`,
  },
  chosen: {backgroundColor: colours.accent},
});

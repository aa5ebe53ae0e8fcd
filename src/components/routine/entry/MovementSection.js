import {StyleSheet, View} from 'react-native';
import {colours, radius, space} from '../../../constants/theme';
import {useTranslation} from '../../../hooks/useTranslation';
import {AppText} from '../../AppText';
import {Tappable} from '../../Tappable';
import {LateralChoice} from './LateralChoice';

// Only a movement that belongs to one gait takes its colour.
const barColourOf = ({paces, gait}) =>
  Object.keys(paces).length === 1 ? colours.gait[gait] : colours.hairline;

export const MovementSection = ({group, movements, onChoose, onGuide}) => {
  const {t} = useTranslation();
  const name = t(`routine.groups.${group}`);
  return (
    <View role="group" aria-label={name} style={styles.section}>
      <AppText variant="label" role="heading" aria-level={2}>
        {name}
      </AppText>
      <View style={styles.tiles}>
        {movements.map(movement =>
          group === 'lateral' ? (
            <LateralChoice
              key={movement.key}
              movement={movement}
              onChoose={onChoose}
              onGuide={onGuide}
            />
          ) : (
            <Tappable
              key={movement.key}
              label={t(movement.nameKey)}
              onPress={() => onChoose(movement.key)}
              style={styles.tile}>
              <View
                style={[styles.bar, {backgroundColor: barColourOf(movement)}]}
              />
              <AppText variant="control" style={styles.name}>
                {t(movement.nameKey)}
              </AppText>
            </Tappable>
          ),
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  section: {gap: space.sm, paddingTop: space.xs, paddingBottom: space.md},
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 6,
  },
  tile: {
    width: '49.1%',
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    backgroundColor: colours.ground,
  },
  bar: {width: 4, height: 22, borderRadius: 2},
  name: {flex: 1},
});

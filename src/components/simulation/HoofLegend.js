import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {palettes} from '../../constants/stageTheme';
import {radius, space, stageColours} from '../../constants/theme';
import {HOOVES} from '../../core/drawing';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';

export const HoofLegend = memo(() => {
  const {t} = useTranslation();
  return (
    <View style={styles.legend}>
      {[HOOVES.slice(0, 2), HOOVES.slice(2)].map(pair => (
        <View key={pair[0]} style={styles.pair}>
          {pair.map(hoof => (
            <View key={hoof} style={styles.entry}>
              <View
                style={[
                  styles.dot,
                  {backgroundColor: palettes.stage.hoof[hoof]},
                ]}
              />
              <AppText variant="caption" style={styles.name}>
                {t(`simulation.hooves.${hoof}`)}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 10,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    backgroundColor: stageColours.control,
  },
  pair: {flexDirection: 'row', gap: 10},
  entry: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  dot: {width: 8, height: 8, borderRadius: radius.pill},
  name: {fontSize: 11, color: stageColours.ink},
});

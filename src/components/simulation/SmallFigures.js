import {StyleSheet, View} from 'react-native';
import {lateralFigures} from '../../core/playback';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';

// The cards have a fixed width, so their text can grow only a little.
const MOST_TEXT_SCALE = 1.1;

/** Lower case, in which "Incurvación" fits where its capitals would not. */
export const SmallLabel = ({children}) => (
  <AppText
    variant="label"
    numberOfLines={1}
    maxFontSizeMultiplier={MOST_TEXT_SCALE}
    style={styles.label}>
    {children}
  </AppText>
);

/** The angle, bend and tracks of `measures`, each in a box of the given `style`. */
export const SmallFigures = ({measures, variant = 'control', style}) => {
  const {t} = useTranslation();
  return Object.entries(lateralFigures(measures, t)).map(([name, value]) => (
    <View key={name} accessible style={style}>
      <SmallLabel>{t(`simulation.${name}`)}</SmallLabel>
      <AppText
        variant={variant}
        numberOfLines={1}
        maxFontSizeMultiplier={MOST_TEXT_SCALE}
        testID={`lateral-${name}`}>
        {value}
      </AppText>
    </View>
  ));
};

const styles = StyleSheet.create({
  label: {flexShrink: 1, letterSpacing: 0, textTransform: 'none'},
});

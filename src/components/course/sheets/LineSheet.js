import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import {LINE_COLOURS} from '../../../constants/courseTheme';
import {LIMITS} from '../../../constants/limits';
import {colours, radius, space} from '../../../constants/theme';
import {useTranslation} from '../../../hooks/useTranslation';
import {Labelled} from '../../Labelled';
import {NumberField} from '../../NumberField';
import {Sheet} from '../../Sheet';
import {Tappable} from '../../Tappable';
import {GaitPicker} from '../GaitPicker';

export const LineSheet = ({line, onChange, onClose}) => {
  const {t} = useTranslation();
  return (
    <Sheet
      label={t('course.ridingLine')}
      title={t('common.metres', {value: line.lengthM})}
      dotColour={line.colour}
      onClose={onClose}>
      <GaitPicker line={line} onChange={onChange} />
      <Labelled label={t('course.colour')}>
        <View
          role="radiogroup"
          aria-label={t('course.colour')}
          style={styles.swatches}>
          {Object.entries(LINE_COLOURS).map(([name, colour]) => (
            <Tappable
              key={name}
              role="radio"
              label={t(`course.colours.${name}`)}
              aria-checked={colour === line.colour}
              onPress={() => onChange({...line, colour})}
              style={[styles.swatch, {backgroundColor: colour}]}>
              {colour === line.colour && (
                <Check size={22} color={colours.onAccent} aria-hidden />
              )}
            </Tappable>
          ))}
        </View>
      </Labelled>
      <NumberField
        whole
        optional
        label={t(`course.strideFields.${line.gait}`)}
        range={LIMITS.strides}
        value={line.strides}
        onChange={strides => onChange({...line, strides})}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  swatches: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});

import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from '../../../hooks/useTranslation';
import {AppText} from '../../AppText';
import {IconButton} from '../../IconButton';

export const Stepper = ({label, value, range: {min, max}, onChange}) => {
  const {t} = useTranslation();
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <IconButton
        icon={Minus}
        label={t('routine.fewer', {label})}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText variant="heading" aria-live="polite" style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon={Plus}
        label={t('routine.more', {label})}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  value: {minWidth: 52, textAlign: 'center'},
});

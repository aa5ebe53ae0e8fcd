import {StyleSheet} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import {SegmentedControl} from '../SegmentedControl';

/** A segmented control over `values`, each named by its key in the text group `names`. */
export const Choice = ({values, names, ...rest}) => {
  const {t} = useTranslation();
  return (
    <SegmentedControl
      hideLabel
      options={values.map(value => ({value, label: t(`${names}.${value}`)}))}
      style={styles.choice}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({choice: {flexGrow: 1, flexShrink: 1}});

import {StyleSheet, View} from 'react-native';
import {CloseUp} from '../simulation';

// The camera hangs behind the saddle, and a horse has more in front of that than behind.
const DROP_M = 0.17;

/** A demonstration's close-up, showing `alongM` of ground from top to bottom. */
export const LoopingHorse = ({
  demonstration,
  label,
  size,
  alongM,
  dropM = DROP_M,
  ...rest
}) => {
  const {widthPx, heightPx} = size;
  const pxPerM = heightPx / alongM;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, {width: widthPx, height: heightPx}]}>
      <CloseUp
        ride={demonstration.ride}
        repeatM={demonstration.repeatM}
        widthPx={widthPx}
        heightPx={Math.round(heightPx + 2 * dropM * pxPerM)}
        pxPerM={pxPerM}
        showsLetter={false}
        {...rest}
      />
    </View>
  );
};

const styles = StyleSheet.create({frame: {overflow: 'hidden'}});

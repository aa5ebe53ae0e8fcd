import {StyleSheet, View} from 'react-native';
import {MAX_VIEW_ACROSS_M} from '../../core/guide';
import {CloseUp} from '../simulation';

// The camera hangs behind the saddle, and a horse has more in front of that than behind.
const DROP_M = 0.17;

/**
 * A demonstration's close-up, showing `alongM` of ground from top to bottom. The horse stands
 * `dropM` below the camera's centre and `shiftM` to its right: a larger view is cropped.
 */
export const LoopingHorse = ({
  demonstration,
  label,
  size,
  alongM,
  dropM = DROP_M,
  shiftM = 0,
  ...rest
}) => {
  const {heightPx} = size;
  const pxPerM = heightPx / alongM;
  const widthPx = Math.min(
    size.widthPx,
    Math.floor((MAX_VIEW_ACROSS_M - 2 * Math.abs(shiftM)) * pxPerM),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[
        styles.frame,
        shiftM < 0 && styles.cropsLeft,
        {width: widthPx, height: heightPx},
      ]}>
      <CloseUp
        ride={demonstration.ride}
        repeatM={demonstration.repeatM}
        widthPx={Math.round(widthPx + 2 * Math.abs(shiftM) * pxPerM)}
        heightPx={Math.round(heightPx + 2 * dropM * pxPerM)}
        pxPerM={pxPerM}
        showsLetter={false}
        {...rest}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {alignSelf: 'center', overflow: 'hidden'},
  cropsLeft: {alignItems: 'flex-end'},
});

import {LIMITS} from '../constants/limits';
import {formatClock, parseSeconds} from '../core/typedValues';
import {useTranslation} from '../hooks/useTranslation';
import {ValueField} from './ValueField';

/** `value` is whole seconds. */
export const TimeField = ({minSec = 0, ...rest}) => {
  const {t} = useTranslation();
  const read = text => {
    const value = parseSeconds(text);
    if (value === null) {
      return {error: t('fields.notTime')};
    }
    return value < minSec || value > LIMITS.routineSec
      ? {
          error: t('fields.outOfRange', {
            min: formatClock(minSec),
            max: formatClock(LIMITS.routineSec),
          }),
        }
      : {value};
  };
  // The number pads have no colon; Android falls back to its full keyboard.
  return (
    <ValueField
      read={read}
      format={formatClock}
      inputMode={undefined}
      keyboardType="numbers-and-punctuation"
      {...rest}
    />
  );
};

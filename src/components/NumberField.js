import {parseNumber} from '../core/typedValues';
import {useTranslation} from '../hooks/useTranslation';
import {formatNumber} from '../i18n/formats';
import {ValueField} from './ValueField';

export const NumberField = ({
  range: {min, max},
  whole = false,
  unit,
  ...rest
}) => {
  const {t} = useTranslation();
  const read = text => {
    const value = parseNumber(text, unit);
    if (value === null) {
      return {error: t('fields.notNumber')};
    }
    if (value < min || value > max) {
      return {
        error: t('fields.outOfRange', {
          min: formatNumber(min),
          max: formatNumber(max),
        }),
      };
    }
    return whole && !Number.isInteger(value)
      ? {error: t('fields.notWhole')}
      : {value};
  };
  return <ValueField read={read} format={formatNumber} unit={unit} {...rest} />;
};

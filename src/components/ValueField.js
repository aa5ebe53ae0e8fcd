import {useEffect, useRef, useState} from 'react';
import {useSteady} from '../hooks/useSteady';
import {useTranslation} from '../hooks/useTranslation';
import {showToast} from '../stores/toastStore';
import {TextField} from './TextField';

/**
 * A typed value, applied only when typing ends (blur, enter or the field going
 * away), so that the 4 of 45 never is. `read(text)` gives `{value}` or `{error}`;
 * `check(value)` may give a further error.
 */
export const ValueField = ({
  label,
  value,
  onChange,
  read,
  format,
  check,
  optional = false,
  ...rest
}) => {
  const {t} = useTranslation();
  const [typed, setTyped] = useState(null);
  const [error, setError] = useState(null);
  const pendingText = useRef(null);

  const interpret = text => {
    if (optional && !text.trim()) {
      return {value: null};
    }
    const result = read(text);
    return {...result, error: result.error ?? check?.(result.value)};
  };

  const apply = text => {
    const result = interpret(text);
    if (!result.error && result.value !== value) {
      onChange(result.value);
    }
    return result.error;
  };

  const finish = () => {
    if (pendingText.current === null) {
      return null;
    }
    const problem = apply(pendingText.current);
    setError(problem);
    if (!problem) {
      pendingText.current = null;
      setTyped(null);
    }
    return problem;
  };

  const finishUnseen = useSteady(() => {
    const reason = finish();
    if (reason) {
      showToast(t('fields.kept', {label, reason}));
    }
  });
  useEffect(() => finishUnseen, [finishUnseen]);

  return (
    <TextField
      label={label}
      value={typed ?? (value === null ? '' : format(value))}
      error={error}
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
      onChangeText={text => {
        pendingText.current = text;
        setTyped(text);
        setError(null);
      }}
      onBlur={finish}
      {...rest}
    />
  );
};

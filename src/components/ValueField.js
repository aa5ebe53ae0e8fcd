import {useEffect, useRef, useState} from 'react';
import {useLatest} from '../hooks/useLatest';
import {useTranslation} from '../hooks/useTranslation';
import {showToast} from '../stores/toastStore';
import {TextField} from './TextField';

/**
 * A typed value, applied only when typing ends (blur, enter or the field going
 * away), so that the 4 of 45 never is. `live` applies each sound value as it is
 * typed, for forms that edit a draft. `read(text)` gives `{value}` or `{error}`;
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
  live = false,
  onValidity,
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
    onValidity?.(!result.error);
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

  const finishUnseen = useLatest(() => {
    // A draft may have been thrown away, so only a live value's form reports on it.
    const reason = live ? null : finish();
    if (reason) {
      showToast(t('fields.kept', {label, reason}));
    }
  });
  useEffect(() => () => finishUnseen.current(), [finishUnseen]);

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
        if (live) {
          apply(text);
        }
      }}
      onBlur={finish}
      {...rest}
    />
  );
};

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {memo, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {space} from '../constants/theme';
import {useTranslation} from '../hooks/useTranslation';
import {Chip} from './Chip';
import {ChipGroup} from './ChipGroup';
import {Sheet} from './Sheet';

/** `filters` are `{key, label, options}`; `values` holds the chosen value by key. */
export const FilterChips = memo(({filters, values, onChange}) => {
  const {t} = useTranslation();
  const [openKey, setOpenKey] = useState(null);
  const open = filters.find(({key}) => key === openKey);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.chips}>
        {filters.map(({key, label, options}) => {
          const chosen = options.find(({value}) => value === values[key]);
          return (
            <Chip
              key={key}
              role="button"
              icon={ChevronDown}
              label={t('common.labelled', {
                label,
                value: chosen?.label ?? t('common.any'),
              })}
              text={chosen?.label ?? label}
              selected={Boolean(chosen)}
              onPress={() => setOpenKey(key)}
              style={styles.chip}
            />
          );
        })}
      </ScrollView>
      {open && (
        <Sheet title={open.label} onClose={() => setOpenKey(null)}>
          <ChipGroup
            label={open.label}
            hideLabel
            options={[{value: null, label: t('common.any')}, ...open.options]}
            value={values[open.key] ?? null}
            onChange={value => {
              setOpenKey(null);
              onChange({...values, [open.key]: value});
            }}
          />
        </Sheet>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  strip: {flexGrow: 0, flexShrink: 0},
  chips: {gap: 6, paddingHorizontal: space.lg},
  chip: {paddingLeft: 14, paddingRight: 10},
});

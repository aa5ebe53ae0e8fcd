import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {memo, useState} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {space} from '../constants/theme';
import {useTranslation} from '../hooks/useTranslation';
import {Chip} from './Chip';
import {ChipGroup} from './ChipGroup';
import {Sheet} from './Sheet';

// Below this, the Library's four chips need less padding to share a line.
const ROOMY_FROM_PX = 384;

/** `filters` are `{key, label, options}`; `values` holds the chosen value by key. */
export const FilterChips = memo(({filters, values, onChange}) => {
  const {t} = useTranslation();
  const [openKey, setOpenKey] = useState(null);
  const isRoomy = useWindowDimensions().width >= ROOMY_FROM_PX;
  const open = filters.find(({key}) => key === openKey);

  return (
    <>
      <View style={styles.chips}>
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
              style={isRoomy ? styles.roomy : styles.tight}
            />
          );
        })}
      </View>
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
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingHorizontal: space.lg,
  },
  roomy: {paddingLeft: space.md, paddingRight: space.sm},
  tight: {paddingLeft: 10, paddingRight: 5, gap: 1},
});

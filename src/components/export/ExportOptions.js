import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import {ORIENTATIONS, PAPERS} from '../../core/sheets';
import {useExportOptions} from '../../hooks/useExportOptions';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {SegmentedControl} from '../SegmentedControl';
import {Toggle} from '../Toggle';

const FORMATS = ['pdf', 'png', 'file'];

/** `hasTables` is false for a plan that links to nothing. */
export const ExportOptions = ({kind, hasTables}) => {
  const {t} = useTranslation();
  const options = useExportOptions();
  const bound = name => ({
    value: options[name],
    onChange: value => useExportOptions.setState({[name]: value}),
  });
  const choice = (name, values, style) => (
    <SegmentedControl
      hideLabel
      label={t(`export.${name}`)}
      options={values.map(value => ({
        value,
        label: t(`export.${name}s.${value}`),
      }))}
      style={style}
      {...bound(name)}
    />
  );

  return (
    <Card style={styles.card}>
      {choice('format', FORMATS)}
      {options.format === 'file' ? (
        <AppText tone="muted">{t('export.aboutFile')}</AppText>
      ) : (
        <>
          <View style={styles.pair}>
            {choice('paper', Object.keys(PAPERS), styles.half)}
            {choice('orientation', ORIENTATIONS, styles.half)}
          </View>
          <View style={styles.toggles}>
            <Toggle
              label={t(kind === 'plan' ? 'export.planNotes' : 'sheet.notes')}
              {...bound('notes')}
            />
            {hasTables && (
              <Toggle label={t(`export.table.${kind}`)} {...bound('table')} />
            )}
          </View>
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: space.sm, marginHorizontal: space.lg, padding: space.md},
  pair: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  half: {flexGrow: 1},
  toggles: {paddingHorizontal: space.xs},
});

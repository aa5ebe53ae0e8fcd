import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {colours} from '../../../constants/theme';
import {describeStep} from '../../../core/routines';
import {AppText} from '../../AppText';
import {ListRow} from '../../ListRow';

/** A step's number, movement, pace, letters and seconds. */
export const StepCard = ({step, index, planned, ...rest}) => {
  const {t} = useTranslation();
  const words = describeStep(step, planned, t);
  const number = index + 1;
  const seconds = t('common.seconds', {value: planned.seconds});
  const line =
    words.titleOnRein === words.title
      ? words.summary
      : `${words.summary} · ${t(`routine.reins.${planned.rein}`)}`;
  return (
    <ListRow
      title={words.title}
      subtitle={words.note ? `${line}\n${words.note}` : line}
      label={[
        `${number}. ${words.titleOnRein}`,
        words.summary,
        words.note,
        seconds,
      ]
        .filter(Boolean)
        .join(', ')}
      barColour={colours.gait[words.gait]}
      leading={
        <AppText variant="caption" tone="muted" style={styles.number}>
          {number}
        </AppText>
      }
      trailing={
        <AppText variant="strong" tone={planned.sound ? 'ink' : 'muted'}>
          {seconds}
        </AppText>
      }
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  number: {minWidth: 17, marginRight: -4, textAlign: 'center'},
});

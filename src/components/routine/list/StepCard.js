import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {StyleSheet} from 'react-native';
import {colours} from '../../../constants/theme';
import {describeStep} from '../../../core/routines';
import {useTranslation} from '../../../hooks/useTranslation';
import {AppText} from '../../AppText';
import {ListRow} from '../../ListRow';

const SHORT_PHRASE_CHARS = 17;

// A line breaks between "10 m" and "Right lead", never inside them.
const keepingPhrases = line =>
  line.replace(/[^·→ ][^·→]*[^·→ ]/g, phrase =>
    phrase.length <= SHORT_PHRASE_CHARS
      ? phrase.replace(/ /g, '\u00A0')
      : phrase,
  );

/** A step's number, movement, pace, letters and seconds. */
export const StepCard = ({step, index, planned, ...rest}) => {
  const {t} = useTranslation();
  const words = describeStep(step, planned, t);
  const number = index + 1;
  const seconds =
    planned.sound && t('common.seconds', {value: planned.seconds});
  const line =
    words.titleOnRein === words.title
      ? words.summary
      : `${words.summary} · ${t(`routine.reins.${planned.rein}`)}`;
  return (
    <ListRow
      title={words.title}
      subtitle={[keepingPhrases(line), words.note].filter(Boolean).join('\n')}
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
        seconds ? (
          <AppText variant="strong">{seconds}</AppText>
        ) : (
          <CircleAlert size={20} color={colours.danger} aria-hidden />
        )
      }
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  number: {minWidth: 17, marginRight: -4, textAlign: 'center'},
});

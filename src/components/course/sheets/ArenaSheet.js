import {ENTRIES} from '../../../constants/enumerations';
import {LIMITS} from '../../../constants/limits';
import {resizeArena} from '../../../core/course';
import {useDocumentActions} from '../../../hooks/useDocument';
import {useTextOfDocument} from '../../../hooks/useTextOfDocument';
import {useTranslation} from '../../../hooks/useTranslation';
import {showToast} from '../../../stores/toastStore';
import {NumberField} from '../../NumberField';
import {SegmentedControl} from '../../SegmentedControl';
import {Sheet} from '../../Sheet';
import {TextField} from '../../TextField';
import {FieldRow} from './FieldRow';

export const ArenaSheet = ({course, onClose}) => {
  const {t} = useTranslation();
  const {edit} = useDocumentActions();
  const surface = useTextOfDocument('surface');

  const sizeField = name => ({
    unit: 'm',
    range: LIMITS[name],
    value: course[name],
    onChange: metres =>
      edit(before => {
        const resized = resizeArena(before, {[name]: metres});
        if (resized.movedCount) {
          showToast(t('course.moved', {count: resized.movedCount}));
        }
        return resized.course;
      }),
  });

  return (
    <Sheet
      label={t('fields.arena')}
      title={t('course.arenaTitle')}
      onClose={onClose}>
      <FieldRow>
        <NumberField label={t('course.width')} {...sizeField('arenaWidthM')} />
        <NumberField
          label={t('course.length')}
          {...sizeField('arenaLengthM')}
        />
      </FieldRow>
      <TextField
        label={t('course.surface')}
        placeholder={t('course.surfaceHint')}
        maxLength={LIMITS.surfaceChars}
        {...surface}
      />
      <SegmentedControl
        label={t('course.entry')}
        options={ENTRIES.map(value => ({
          value,
          label: t(`course.entries.${value}`),
        }))}
        value={course.entry}
        onChange={entry => edit(before => ({...before, entry}))}
      />
    </Sheet>
  );
};

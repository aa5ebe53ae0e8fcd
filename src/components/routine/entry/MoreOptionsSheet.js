import {CHANGES, POSITIONS, SIDES} from '../../../constants/enumerations';
import {LIMITS} from '../../../constants/limits';
import {colours} from '../../../constants/theme';
import {fieldOf, movementOf} from '../../../core/dressage';
import {describeStep, withGait} from '../../../core/routines';
import {formatClock} from '../../../core/typedValues';
import {useLatest} from '../../../hooks/useLatest';
import {useTranslation} from '../../../hooks/useTranslation';
import {ChipGroup} from '../../ChipGroup';
import {NumberField} from '../../NumberField';
import {Sheet} from '../../Sheet';
import {TextField} from '../../TextField';
import {TimeField} from '../../TimeField';
import {NamedRow} from './NamedRow';
import {Stepper} from './Stepper';

/** The fields that few steps need, and all that is typed. */
export const MoreOptionsSheet = ({step, planned, onChange, onClose}) => {
  const {t} = useTranslation();
  const {fields, ends} = movementOf(step.movementKey);
  const {title, gait} = describeStep(step, planned, t);
  const latest = useLatest(step);
  const set = name => value => onChange({...latest.current, [name]: value});
  const isCustom = step.movementKey === 'custom';

  const chips = (name, values, labelOf, none, onChoose = set(name)) =>
    name in fields && (
      <ChipGroup
        label={t(`routine.${name}`)}
        options={[
          {value: null, label: t(none)},
          ...values.map(value => ({value, label: labelOf(value)})),
        ]}
        value={step[name] ?? null}
        onChange={onChoose}
      />
    );
  const metres = name =>
    name in fields && (
      <NumberField
        label={t(`routine.${name}`)}
        unit="m"
        range={LIMITS[name]}
        optional={fields[name] === null}
        value={fieldOf(step, name)}
        onChange={set(name)}
      />
    );

  return (
    <Sheet
      label={t('routine.moreOptions')}
      dotColour={colours.gait[gait]}
      title={isCustom ? t('movements.custom') : title}
      onClose={onClose}>
      <TextField
        label={t(isCustom ? 'routine.name' : 'routine.note')}
        placeholder={t(isCustom ? 'routine.nameHint' : 'routine.noteHint')}
        maxLength={LIMITS.noteChars}
        value={step.note ?? ''}
        onChangeText={set('note')}
      />
      {chips(
        'position',
        POSITIONS.filter(key => movementOf(key).paces[gait]),
        key => t(`step.position.${key}`),
        'routine.noPosition',
        position => onChange(withGait({...step, position}, gait)),
      )}
      {gait === 'canter' &&
        chips('lead', SIDES, side => t(`step.lead.${side}`), 'routine.anyLead')}
      {gait === 'canter' &&
        chips(
          'change',
          CHANGES,
          key => t(`step.change.${key}`),
          'routine.noChange',
        )}
      {metres('circleDiameterM')}
      {metres('depthM')}
      {ends !== 'spot' && (
        <NamedRow label={t('routine.repeats')}>
          <Stepper
            label={t('routine.repeats')}
            range={LIMITS.repeats}
            value={step.repeats}
            onChange={set('repeats')}
          />
        </NamedRow>
      )}
      <TimeField
        optional
        minSec={1}
        label={t('routine.ownTime')}
        hint={t('routine.ownTimeHint')}
        placeholder={
          planned && !step.customSec ? formatClock(planned.seconds) : undefined
        }
        value={step.customSec}
        onChange={set('customSec')}
      />
    </Sheet>
  );
};

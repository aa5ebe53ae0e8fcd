import {StyleSheet} from 'react-native';
import {LIMITS} from '../../../constants/limits';
import {fieldOf, gaitOf, variantOf} from '../../../core/dressage';
import {
  countRange,
  countedBy,
  isTwoSided,
  offeredSides,
  offeredSizes,
  pacesOf,
  withGait,
} from '../../../core/routines';
import {useTranslation} from '../../../hooks/useTranslation';
import {SegmentedControl} from '../../SegmentedControl';
import {NamedRow} from './NamedRow';
import {Stepper} from './Stepper';

const SIZE_FIELDS = ['circleDiameterM', 'depthM'];

/** The usual fields of this movement, none of which needs typing. */
export const StepOptions = ({step, planned, place, onChange}) => {
  const {t} = useTranslation();
  const paces = pacesOf(step);
  const gait = gaitOf(step);
  const set = name => value => onChange({...step, [name]: value});

  // A choice of one is no choice, and is left out.
  const choice = (label, values, labelOf, value, onChoose, style) =>
    values.length > 1 && (
      <SegmentedControl
        hideLabel
        label={label}
        options={values.map(each => ({value: each, label: labelOf(each)}))}
        value={value}
        onChange={onChoose}
        style={style}
      />
    );
  const namedChoice = (label, values, ...rest) =>
    values.length > 1 && (
      <NamedRow key={label} label={label}>
        {choice(label, values, ...rest, styles.control)}
      </NamedRow>
    );
  const counter = (name, label, range) =>
    fieldOf(step, name) !== null && (
      <NamedRow label={label}>
        <Stepper
          label={label}
          range={range}
          value={fieldOf(step, name)}
          onChange={set(name)}
        />
      </NamedRow>
    );

  return (
    <>
      {namedChoice(
        t(isTwoSided(step.movementKey) ? 'routine.firstSide' : 'routine.side'),
        offeredSides(step, place),
        side => t(`routine.sides.${side}`),
        planned?.side,
        set('side'),
      )}
      {choice(
        t('routine.gait'),
        Object.keys(paces),
        each => t(`gaits.${each}`),
        gait,
        each => onChange(withGait(step, each)),
      )}
      {choice(
        t('routine.variant'),
        paces[gait] ?? [],
        variant => t(`routine.variants.${variant}`),
        variantOf(step),
        set('variant'),
      )}
      {SIZE_FIELDS.map(name =>
        namedChoice(
          t(`routine.${name}`),
          offeredSizes(step, name, place),
          value =>
            value ? t('common.metres', {value}) : t('routine.onTheSpot'),
          fieldOf(step, name),
          set(name),
        ),
      )}
      {counter(
        'count',
        t(`routine.counts.${countedBy(step.movementKey)}`),
        countRange(step.movementKey),
      )}
      {counter('everyStrides', t('routine.everyStrides'), LIMITS.everyStrides)}
    </>
  );
};

const styles = StyleSheet.create({
  control: {minWidth: '62%', maxWidth: '100%'},
});

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {View} from 'react-native';
import {SIDES} from '../../constants/enumerations';
import {movementName} from '../../core/routines';
import {useTranslation} from '../../hooks/useTranslation';
import {Chip} from '../Chip';
import {ChipGroup} from '../ChipGroup';
import {Sheet} from '../Sheet';
import {Choice} from './Choice';
import {topicOptions} from './topicOptions';

// A bare Svg would shrink beside a long name.
const Chevron = props => (
  <View>
    <ChevronDown {...props} />
  </View>
);

/** Names one horse's movement and side, and opens a sheet to change them. */
export const SubjectPicker = ({label, subject, onChange}) => {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const {key, side} = subject;
  const name = movementName(key, side, t);
  const choose = next => {
    setIsOpen(false);
    onChange({...subject, ...next});
  };
  return (
    <>
      <Chip
        role="button"
        icon={Chevron}
        label={t('common.labelled', {label, value: name})}
        text={name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet label={label} title={name} onClose={() => setIsOpen(false)}>
          <Choice
            label={t('guide.side')}
            hideLabel={false}
            values={SIDES}
            names="guide.sides"
            value={side}
            onChange={next => onChange({key, side: next})}
          />
          <ChipGroup
            label={t('guide.movement')}
            options={topicOptions(t)}
            value={key}
            onChange={next => choose({key: next})}
          />
        </Sheet>
      )}
    </>
  );
};

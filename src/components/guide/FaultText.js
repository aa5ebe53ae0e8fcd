import {topicOf} from '../../core/guide';
import {useTranslation} from '../../hooks/useTranslation';
import {ChipGroup} from '../ChipGroup';
import {Passage} from './Passage';

export const FaultText = ({demonstration: {key}, fault, onFault}) => {
  const {t} = useTranslation();
  return (
    <>
      <ChipGroup
        label={t('guide.sections.faults')}
        hideLabel
        options={Object.keys(topicOf(key).faults).map(value => ({
          value,
          label: t(`guide.faultNames.${value}`),
        }))}
        value={fault}
        onChange={onFault}
      />
      {['sign', 'mend'].map(name => (
        <Passage
          key={name}
          heading={t(`guide.headings.${name}`)}
          text={t(`guide.topics.${key}.faults.${fault}.${name}`)}
        />
      ))}
    </>
  );
};

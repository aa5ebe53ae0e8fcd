import {MOVING_GAITS} from '../../constants/enumerations';
import {withGait} from '../../core/course/lineEdits';
import {useTranslation} from '../../hooks/useTranslation';
import {SegmentedControl} from '../SegmentedControl';

export const GaitPicker = ({line, onChange, ...rest}) => {
  const {t} = useTranslation();
  return (
    <SegmentedControl
      label={t('course.gait')}
      options={MOVING_GAITS.map(value => ({value, label: t(`gaits.${value}`)}))}
      value={line.gait}
      onChange={gait => onChange(withGait(line, gait))}
      {...rest}
    />
  );
};

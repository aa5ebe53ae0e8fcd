import Spline from 'lucide-react-native/icons/spline';
import {lineFacts} from '../../../core/course';
import {useTranslation} from '../../../hooks/useTranslation';
import {LineSheet} from '../sheets/LineSheet';
import {SelectionPanel} from './SelectionPanel';

export const LinePanel = ({tools}) => {
  const {t} = useTranslation();
  const {line} = tools;
  return (
    <SelectionPanel
      title={t('common.metres', {value: line.lengthM})}
      facts={lineFacts(line, t)}
      tool={{
        label: t('course.extend'),
        icon: Spline,
        onPress: tools.extendLine,
      }}
      onReverse={() =>
        tools.saveLine({...line, points: [...line.points].reverse()})
      }
      onDelete={tools.removeLine}
      onClose={tools.deselect}
      renderSheet={close => (
        <LineSheet line={line} onChange={tools.saveLine} onClose={close} />
      )}
    />
  );
};

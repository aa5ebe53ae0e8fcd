import Copy from 'lucide-react-native/icons/copy';
import {obstacleFacts} from '../../../core/course';
import {compassDeg} from '../../../core/course/geometry';
import {useTranslation} from '../../../hooks/useTranslation';
import {ObstacleSheet} from '../sheets/ObstacleSheet';
import {SelectionPanel} from './SelectionPanel';

export const ObstaclePanel = ({course, tools}) => {
  const {t} = useTranslation();
  const {obstacle} = tools;
  return (
    <SelectionPanel
      title={t(`obstacles.${obstacle.libraryKey}`)}
      facts={obstacleFacts(obstacle, t)}
      tool={{
        label: t('common.duplicate'),
        icon: Copy,
        onPress: tools.duplicateObstacle,
      }}
      onReverse={() =>
        tools.changeObstacle(obstacle.id, {
          rotationDeg: compassDeg(obstacle.rotationDeg + 180),
        })
      }
      onDelete={tools.removeObstacle}
      onClose={tools.deselect}
      renderSheet={close => (
        <ObstacleSheet
          course={course}
          obstacle={obstacle}
          onChange={tools.changeObstacle}
          onClose={close}
        />
      )}
    />
  );
};

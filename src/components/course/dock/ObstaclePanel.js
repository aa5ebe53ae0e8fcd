import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {obstacleFacts} from '../../../core/course';
import {compassDeg} from '../../../core/course/geometry';
import {useTranslation} from '../../../hooks/useTranslation';
import {ObstacleSheet} from '../sheets/ObstacleSheet';
import {PanelHeader} from './PanelHeader';
import {ToolRow} from './ToolRow';

export const ObstaclePanel = ({course, tools}) => {
  const {t} = useTranslation();
  const [editing, setEditing] = useState(false);
  const {obstacle} = tools;
  const reverse = () =>
    tools.changeObstacle(obstacle.id, {
      rotationDeg: compassDeg(obstacle.rotationDeg + 180),
    });

  return (
    <>
      <PanelHeader
        title={t(`obstacles.${obstacle.libraryKey}`)}
        facts={obstacleFacts(obstacle, t)}
        onClose={tools.deselect}
      />
      <ToolRow
        tools={[
          {
            label: t('common.edit'),
            icon: Pencil,
            onPress: () => setEditing(true),
          },
          {label: t('course.reverse'), icon: ArrowUpDown, onPress: reverse},
          {
            label: t('common.duplicate'),
            icon: Copy,
            onPress: tools.duplicateObstacle,
          },
          {
            label: t('common.delete'),
            icon: Trash,
            variant: 'danger',
            onPress: tools.removeObstacle,
          },
        ]}
      />
      {editing && (
        <ObstacleSheet
          course={course}
          obstacle={obstacle}
          onChange={tools.changeObstacle}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
};

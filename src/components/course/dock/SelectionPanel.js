import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from '../../../hooks/useTranslation';
import {PanelHeader} from './PanelHeader';
import {ToolRow} from './ToolRow';

/** The tools that an obstacle and a line share, with one `tool` of their own. */
export const SelectionPanel = ({
  tool,
  onReverse,
  onDelete,
  renderSheet,
  ...header
}) => {
  const {t} = useTranslation();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <PanelHeader {...header} />
      <ToolRow
        tools={[
          {
            label: t('common.edit'),
            icon: Pencil,
            onPress: () => setEditing(true),
          },
          {label: t('course.reverse'), icon: ArrowUpDown, onPress: onReverse},
          tool,
          {
            label: t('common.delete'),
            icon: Trash,
            variant: 'danger',
            onPress: onDelete,
          },
        ]}
      />
      {editing && renderSheet(() => setEditing(false))}
    </>
  );
};

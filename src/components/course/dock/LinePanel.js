import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Spline from 'lucide-react-native/icons/spline';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {lineFacts} from '../../../core/course';
import {useTranslation} from '../../../hooks/useTranslation';
import {LineSheet} from '../sheets/LineSheet';
import {PanelHeader} from './PanelHeader';
import {ToolRow} from './ToolRow';

export const LinePanel = ({tools}) => {
  const {t} = useTranslation();
  const [editing, setEditing] = useState(false);
  const {line} = tools;
  const reverse = () =>
    tools.saveLine({...line, points: [...line.points].reverse()});

  return (
    <>
      <PanelHeader
        title={t('common.metres', {value: line.lengthM})}
        facts={lineFacts(line, t)}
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
          {label: t('course.extend'), icon: Spline, onPress: tools.extendLine},
          {
            label: t('common.delete'),
            icon: Trash,
            variant: 'danger',
            onPress: tools.removeLine,
          },
        ]}
      />
      {editing && (
        <LineSheet
          line={line}
          onChange={tools.saveLine}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
};

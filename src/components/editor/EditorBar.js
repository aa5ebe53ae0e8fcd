import {useNavigation} from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Share from 'lucide-react-native/icons/share';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {memo, useState} from 'react';
import {useStore} from 'zustand';
import {useDocumentActions} from '../../hooks/useDocument';
import {useTranslation} from '../../hooks/useTranslation';
import {IconButton} from '../IconButton';
import {TopBar} from '../TopBar';
import {DetailsSheet} from './DetailsSheet';

/** Back, undo, redo, details and export: the top of all three editors. */
export const EditorBar = memo(() => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {state, undo, redo, snapshot} = useDocumentActions();
  const canUndo = useStore(
    state.temporal,
    ({pastStates}) => pastStates.length > 0,
  );
  const canRedo = useStore(
    state.temporal,
    ({futureStates}) => futureStates.length > 0,
  );
  const [showsDetails, setShowsDetails] = useState(false);

  return (
    <TopBar>
      <IconButton
        icon={Undo2}
        label={t('common.undo')}
        disabled={!canUndo}
        onPress={undo}
      />
      <IconButton
        icon={Redo2}
        label={t('common.redo')}
        disabled={!canRedo}
        onPress={redo}
      />
      <IconButton
        icon={NotebookPen}
        label={t('document.details')}
        onPress={() => setShowsDetails(true)}
      />
      <IconButton
        icon={Share}
        label={t('common.export')}
        onPress={() => navigation.navigate('Export', {item: snapshot()})}
      />
      {showsDetails && <DetailsSheet onClose={() => setShowsDetails(false)} />}
    </TopBar>
  );
});

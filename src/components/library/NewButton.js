import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {shadows, space} from '../../constants/theme';
import {useTranslation} from '../../hooks/useTranslation';
import {IconButton} from '../IconButton';
import {Sheet} from '../Sheet';
import {CreateChoices} from './CreateChoices';

export const NewButton = ({onCreate}) => {
  const {t} = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <IconButton
        icon={Plus}
        variant="primary"
        sizePx={60}
        label={t('library.new')}
        onPress={() => setIsChoosing(true)}
        style={styles.floating}
      />
      {isChoosing && (
        <Sheet
          title={t('library.newTitle')}
          onClose={() => setIsChoosing(false)}>
          <CreateChoices
            inSheet
            onCreate={choice => {
              setIsChoosing(false);
              onCreate(choice);
            }}
          />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    boxShadow: shadows.glow,
  },
});

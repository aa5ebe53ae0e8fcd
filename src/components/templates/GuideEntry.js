import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import {memo} from 'react';
import {stageColours} from '../../constants/theme';
import {ColoursContext} from '../../hooks/useColours';
import {useTranslation} from '../../hooks/useTranslation';
import {ListRow} from '../ListRow';

export const GuideEntry = memo(() => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ColoursContext value={stageColours}>
      <ListRow
        icon={CirclePlay}
        title={t('guide.title')}
        subtitle={t('templates.guideBody')}
        trailing={
          <ChevronRight size={20} color={stageColours.muted} aria-hidden />
        }
        onPress={() => navigation.navigate('LateralGuide')}
      />
    </ColoursContext>
  );
});

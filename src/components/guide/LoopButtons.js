import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Snail from 'lucide-react-native/icons/snail';
import {useTranslation} from '../../hooks/useTranslation';
import {IconButton} from '../IconButton';

export const LoopButtons = ({loop}) => {
  const {t} = useTranslation();
  return (
    <>
      <IconButton
        icon={Snail}
        role="switch"
        label={t('guide.slow')}
        aria-checked={loop.slow}
        variant={loop.slow ? 'primary' : 'grey'}
        onPress={loop.toggleSlow}
      />
      <IconButton
        icon={loop.playing ? Pause : Play}
        label={t(loop.playing ? 'simulation.pause' : 'simulation.play')}
        onPress={loop.togglePlaying}
      />
    </>
  );
};

import Music from 'lucide-react-native/icons/music';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../constants/theme';
import {useDocument} from '../../../hooks/useDocument';
import {usePatchRoutine} from '../../../hooks/useRoutine';
import {useTranslation} from '../../../hooks/useTranslation';
import {Button} from '../../Button';
import {Card} from '../../Card';
import {TimeField} from '../../TimeField';
import {FreestyleWarnings} from './FreestyleWarnings';
import {MusicSheet} from './MusicSheet';
import {MusicStrip} from './MusicStrip';

export const FreestyleCard = () => {
  const {t} = useTranslation();
  const targetSec = useDocument(item => item.targetSec);
  const patch = usePatchRoutine();
  const [showsMusic, setShowsMusic] = useState(false);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <TimeField
          optional
          minSec={1}
          label={t('freestyle.targetTime')}
          placeholder={t('freestyle.timeExample')}
          value={targetSec}
          onChange={value => patch({targetSec: value})}
          style={styles.target}
        />
        <Button
          compact
          variant="tinted"
          icon={Music}
          label={t('freestyle.sections')}
          onPress={() => setShowsMusic(true)}
          style={styles.music}
        />
      </View>
      <FreestyleWarnings />
      <MusicStrip />
      {showsMusic && <MusicSheet onClose={() => setShowsMusic(false)} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: space.sm, padding: space.md},
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: space.sm},
  target: {flex: 4},
  // Level with the field, below its label, wherever an error leaves the foot.
  music: {flex: 5, minHeight: 51, marginTop: 23, paddingHorizontal: space.sm},
});

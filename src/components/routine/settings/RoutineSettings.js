import Gauge from 'lucide-react-native/icons/gauge';
import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {colours, radius, space} from '../../../constants/theme';
import {useDocument} from '../../../hooks/useDocument';
import {usePatchRoutine} from '../../../hooks/useRoutine';
import {useTranslation} from '../../../hooks/useTranslation';
import {Button} from '../../Button';
import {Toggle} from '../../Toggle';
import {FreestyleCard} from './FreestyleCard';
import {PaceSheet} from './PaceSheet';

/** The head of the list: the freestyle switch, what it reveals, and the horse's pace. */
export const RoutineSettings = memo(() => {
  const {t} = useTranslation();
  const freestyle = useDocument(item => item.freestyle);
  const hasOwnPace = useDocument(({pacePercent}) =>
    Object.values(pacePercent).some(percent => percent !== 100),
  );
  const patch = usePatchRoutine();
  const [showsPace, setShowsPace] = useState(false);

  return (
    <View style={styles.block}>
      <View style={styles.row}>
        <Toggle
          label={t('freestyle.name')}
          value={freestyle}
          onChange={value => patch({freestyle: value})}
          style={styles.toggle}
        />
        <Button
          compact
          variant={hasOwnPace ? 'tinted' : 'secondary'}
          icon={Gauge}
          label={t('pace.title')}
          onPress={() => setShowsPace(true)}
          style={styles.pace}
        />
      </View>
      {freestyle && <FreestyleCard />}
      {showsPace && <PaceSheet onClose={() => setShowsPace(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  block: {gap: 6, paddingTop: space.xs, paddingBottom: space.sm},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  toggle: {
    flexGrow: 1,
    flexBasis: 155,
    gap: space.xs,
    paddingLeft: 14,
    paddingRight: 6,
    borderWidth: 1,
    borderColor: colours.hairline,
    borderRadius: radius.pill,
    backgroundColor: colours.card,
  },
  pace: {flexGrow: 1, gap: 6, paddingHorizontal: 10},
});

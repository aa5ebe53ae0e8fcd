import {useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {Screen} from '../components/Screen';
import {TopBar} from '../components/TopBar';
import {Choice, CompareTab, ExercisesTab, LearnTab} from '../components/guide';
import {pairFor, topicKeyFor} from '../core/guide';
import {useTranslation} from '../hooks/useTranslation';

const TABS = ['learn', 'compare', 'exercises'];

export const LateralGuideScreen = ({route: {params = {}}}) => {
  const {t} = useTranslation();
  const reducesMotion = useReducedMotion();
  const [tab, setTab] = useState(params.tab ?? TABS[0]);
  const [subject, setSubject] = useState({
    key: topicKeyFor(params.movementKey),
    side: params.side ?? 'left',
  });
  // Until the user picks a pair, the comparison follows what they are reading.
  const [pair, setPair] = useState(null);
  const [gait, setGait] = useState('trot');
  const [motion, setMotion] = useState({moving: !reducesMotion, slow: false});
  const shared = {gait, motion, onGait: setGait, onMotion: setMotion};

  return (
    <Screen stage openBottom>
      <TopBar>
        <Choice
          label={t('guide.title')}
          values={TABS}
          names="guide.tabs"
          value={tab}
          onChange={setTab}
        />
      </TopBar>
      {tab === 'learn' && (
        <LearnTab
          {...shared}
          subject={subject}
          onSubject={next => {
            setSubject(next);
            setPair(null);
          }}
        />
      )}
      {tab === 'compare' && (
        <CompareTab
          {...shared}
          pair={pair ?? pairFor(subject)}
          onPair={setPair}
        />
      )}
      {tab === 'exercises' && <ExercisesTab />}
    </Screen>
  );
};

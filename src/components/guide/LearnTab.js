import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SIDES} from '../../constants/enumerations';
import {space} from '../../constants/theme';
import {demonstrate, gaitsFor, topicOf} from '../../core/guide';
import {describeStep} from '../../core/routines';
import {useStrideLoop} from '../../hooks/useStrideLoop';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';
import {AboutStage} from './AboutStage';
import {AboutText} from './AboutText';
import {AidList} from './AidList';
import {AidsStage} from './AidsStage';
import {Choice} from './Choice';
import {FaultText} from './FaultText';
import {FaultsStage} from './FaultsStage';
import {GuidePage} from './GuidePage';
import {LoopButtons} from './LoopButtons';
import {TopicStrip} from './TopicStrip';
import {topicOptions} from './topicOptions';

const SECTIONS = {
  about: {Stage: AboutStage, Words: AboutText},
  aids: {Stage: AidsStage, Words: AidList},
  faults: {Stage: FaultsStage, Words: FaultText},
};

/** One movement, the `subject` `{key, side}`: what it is, its aids and its faults. */
export const LearnTab = ({
  subject,
  onSubject,
  gait: wantedGait,
  onGait,
  motion,
  onMotion,
}) => {
  const {t} = useTranslation();
  const page = useRef(null);
  const [section, setSection] = useState('about');
  const [chosen, onChoose] = useState(null);
  const [wantedFault, onFault] = useState(null);
  const {key, side} = subject;
  const {gaits, gait} = gaitsFor([key], wantedGait);
  const faults = Object.keys(topicOf(key).faults);
  const fault = faults.includes(wantedFault) ? wantedFault : faults[0];
  const demonstration = demonstrate({key, side, gait});
  const loop = useStrideLoop(demonstration.strideSec, motion, onMotion);
  const {title, rein, pace} = describeStep(
    demonstration.step,
    demonstration.ride.steps[0],
    t,
  );
  const {Stage, Words} = SECTIONS[section];

  const header = (
    <>
      <TopicStrip
        label={t('guide.movement')}
        options={topicOptions(t)}
        value={key}
        onChange={next => onSubject({key: next, side})}
      />
      <View style={styles.words}>
        <AppText variant="label">
          {[pace, rein].filter(Boolean).join(' · ')}
        </AppText>
        <AppText variant="title" role="heading" aria-level={1}>
          {title}
        </AppText>
        <AppText tone="muted">{t(`guide.topics.${key}.gist`)}</AppText>
      </View>
      <View style={styles.choices}>
        <Choice
          label={t('guide.side')}
          values={SIDES}
          names="guide.sides"
          value={side}
          onChange={next => onSubject({key, side: next})}
        />
        <Choice
          label={t('guide.gait')}
          values={gaits}
          names="gaits"
          value={gait}
          onChange={onGait}
        />
      </View>
    </>
  );
  const toolbar = (
    <>
      <Choice
        label={t('guide.sections.label')}
        values={Object.keys(SECTIONS)}
        names="guide.sections"
        value={section}
        onChange={next => {
          setSection(next);
          page.current.showText();
        }}
      />
      <LoopButtons loop={loop} />
    </>
  );
  return (
    <GuidePage
      ref={page}
      header={header}
      toolbar={toolbar}
      renderStage={size => (
        <Stage
          key={demonstration.id}
          {...{demonstration, size, chosen, fault}}
          phase={loop.phase}
        />
      )}>
      <Words {...{demonstration, chosen, onChoose, fault, onFault}} />
    </GuidePage>
  );
};

const styles = StyleSheet.create({
  words: {paddingHorizontal: space.lg},
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingHorizontal: space.lg,
  },
});

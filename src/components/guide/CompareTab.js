import {
  confusedPairs,
  confusionOf,
  demonstrate,
  gaitsFor,
} from '../../core/guide';
import {movementName} from '../../core/routines';
import {useStrideLoop} from '../../hooks/useStrideLoop';
import {useTranslation} from '../../hooks/useTranslation';
import {TopicStrip} from './TopicStrip';
import {Choice} from './Choice';
import {FactTable} from './FactTable';
import {GuidePage} from './GuidePage';
import {LoopButtons} from './LoopButtons';
import {PairStage} from './PairStage';
import {Passage} from './Passage';
import {SubjectPicker} from './SubjectPicker';

const PLACES = ['guide.firstHorse', 'guide.secondHorse'];

/** Any `pair` of `{key, side}` in step, with what tells them apart. */
export const CompareTab = ({
  pair,
  onPair,
  gait: wantedGait,
  onGait,
  motion,
  onMotion,
}) => {
  const {t} = useTranslation();
  const keys = pair.map(({key}) => key);
  const {gaits, gait} = gaitsFor(keys, wantedGait);
  const horses = pair.map((subject, place) => ({
    demonstration: demonstrate({...subject, gait}),
    label: t('guide.picture', {
      movement: movementName(subject.key, subject.side, t),
    }),
    heading: (
      <SubjectPicker
        label={t(PLACES[place])}
        subject={subject}
        onChange={next =>
          onPair(pair.map((each, index) => (index === place ? next : each)))
        }
      />
    ),
  }));
  const loop = useStrideLoop(
    horses[0].demonstration.strideSec,
    motion,
    onMotion,
  );
  const confusions = confusedPairs(pair[0].side);
  const confusion = confusionOf(pair);

  return (
    <GuidePage
      header={
        <TopicStrip
          label={t('guide.headings.confused')}
          options={confusions.map(each => ({
            value: each.id,
            label: each.pair
              .map(({key}) => movementName(key, null, t))
              .join(' / '),
          }))}
          value={confusion}
          onChange={next => onPair(confusions.find(({id}) => id === next).pair)}
        />
      }
      renderStage={size => (
        <PairStage horses={horses} phase={loop.phase} size={size} />
      )}
      toolbar={
        <>
          <Choice
            label={t('guide.gait')}
            values={gaits}
            names="gaits"
            value={gait}
            onChange={onGait}
          />
          <LoopButtons loop={loop} />
        </>
      }>
      {confusion && (
        <Passage
          heading={t('guide.headings.difference')}
          text={t(`guide.differences.${confusion}`)}
        />
      )}
      <FactTable keys={keys} gait={gait} />
    </GuidePage>
  );
};

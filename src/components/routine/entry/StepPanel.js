import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {colours, space} from '../../../constants/theme';
import {describeStep, placeOf} from '../../../core/routines';
import {formatClock} from '../../../core/typedValues';
import {useRoutine} from '../../../hooks/useRoutine';
import {useTranslation} from '../../../hooks/useTranslation';
import {ActionBar} from '../../ActionBar';
import {AppText} from '../../AppText';
import {Button} from '../../Button';
import {IconButton} from '../../IconButton';
import {Tappable} from '../../Tappable';
import {StepProblems} from '../StepProblems';
import {FieldScroller} from './FieldScroller';
import {MoreOptionsSheet} from './MoreOptionsSheet';
import {Panel} from './Panel';
import {StepOptions} from './StepOptions';

const LARGE_UP_TO_CHARS = 22;

const Buttons = memo(({isWhole, index, actions}) => {
  const {t} = useTranslation();
  return (
    <ActionBar>
      <Button
        variant="secondary"
        label={t(isWhole ? 'common.done' : 'common.cancel')}
        onPress={actions.close}
      />
      <Button
        icon={Plus}
        label={t('routine.next')}
        disabled={!isWhole}
        onPress={() => actions.addAt(index + 1)}
      />
    </ActionBar>
  );
});

/**
 * One step's fields. The picker (`children`) and the buttons stand at the foot,
 * under the thumb, and so stay still when a field appears above them.
 */
export const StepPanel = ({
  entry: {step, index, actions},
  isTall,
  children,
}) => {
  const {t} = useTranslation();
  const routine = useRoutine();
  const {ride} = routine;
  const [showsMore, setShowsMore] = useState(false);
  const planned = step.to ? ride.steps[index] : null;
  const words = describeStep(step, planned, t);
  const problems = planned
    ? ride.problems.filter(({stepIndex}) => stepIndex === index)
    : [];
  const number = t('routine.movementNumber', {number: index + 1});
  const facts = planned?.sound
    ? [
        formatClock(planned.seconds),
        words.titleOnRein === words.title && words.rein,
      ]
    : [];
  const fieldProps = {
    step,
    planned,
    place: placeOf(ride, index),
    onChange: changed => actions.change(changed),
  };

  return (
    <Panel label={number} onBack={actions.close}>
      <View style={styles.header}>
        <Tappable
          label={t('routine.changeMovement', {movement: words.titleOnRein})}
          onPress={() => actions.showLibrary(true)}
          style={styles.heading}>
          <AppText variant="label" numberOfLines={1}>
            {[number, ...facts].filter(Boolean).join(' · ')}
          </AppText>
          <View style={styles.title}>
            <AppText
              variant={
                words.titleOnRein.length > LARGE_UP_TO_CHARS
                  ? 'strong'
                  : 'heading'
              }
              numberOfLines={2}
              style={styles.shrinks}>
              {words.titleOnRein}
            </AppText>
            <ChevronDown size={20} color={colours.muted} aria-hidden />
          </View>
        </Tappable>
        <IconButton
          icon={SlidersHorizontal}
          label={t('routine.moreOptions')}
          onPress={() => setShowsMore(true)}
        />
      </View>
      <FieldScroller
        urgent={planned?.sound === false}
        notices={
          problems.length > 0 && (
            <StepProblems
              problems={problems}
              routine={routine}
              // A small phone shows only the foot of a notice, and a fix alone explains nothing.
              fixesAbove={!isTall && planned.sound}
            />
          )
        }>
        {step.movementKey === 'custom' && (
          <Button
            compact
            variant="tinted"
            label={t('routine.nameIt')}
            onPress={() => setShowsMore(true)}
          />
        )}
        <StepOptions {...fieldProps} />
      </FieldScroller>
      {children}
      <Buttons isWhole={Boolean(step.to)} index={index} actions={actions} />
      {showsMore && (
        <MoreOptionsSheet {...fieldProps} onClose={() => setShowsMore(false)} />
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.xl,
    paddingRight: space.lg,
    paddingBottom: space.sm,
  },
  heading: {flex: 1},
  title: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  shrinks: {flexShrink: 1},
});

import {useCallback, useState} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius, space, stageColours} from '../../constants/theme';
import {useKeys} from '../../hooks/useKeys';
import {SPEEDS, usePlayback} from '../../hooks/usePlayback';
import {useTranslation} from '../../hooks/useTranslation';
import {Sheet} from '../Sheet';
import {Caption} from './Caption';
import {MovementList} from './MovementList';
import {ScrubBar} from './ScrubBar';
import {Stage} from './Stage';
import {StageBar} from './StageBar';
import {TapShield} from './TapShield';
import {Tools} from './Tools';
import {Transport} from './Transport';

const TABLET_PX = 700;
const LOW_PX = 520;
const CONTROLS_PX = 360;

export const Player = ({routine, ride, startStepIndex}) => {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const playback = usePlayback(ride, startStepIndex);
  const {controls, speed, mode, playing, ended, waiting} = playback;
  const [view, setView] = useState('arena');
  const [seenFrom, setSeenFrom] = useState('A');
  const [isListOpen, setIsListOpen] = useState(false);
  const isLandscape = width > height;
  const isWide = isLandscape || width >= TABLET_PX;
  const isLow = isLandscape && height < LOW_PX;
  const turn = useCallback(
    () => setSeenFrom(end => (end === 'A' ? 'C' : 'A')),
    [],
  );
  const openList = useCallback(() => setIsListOpen(true), []);

  useKeys({
    ' ': controls.togglePlay,
    k: controls.togglePlay,
    arrowleft: controls.previousStep,
    arrowright: controls.nextStep,
    ',': controls.previousFootfall,
    '.': controls.nextFootfall,
    ...Object.fromEntries(
      SPEEDS.map((each, index) => [index + 1, () => controls.setSpeed(each)]),
    ),
    l: () => controls.toggleMode('loop'),
    r: () => controls.toggleMode('rehearse'),
    t: turn,
    v: () => setView(view === 'arena' ? 'closeUp' : 'arena'),
    0: () => controls.jumpTo(0),
  });

  const shown = {routine, ride, playback};
  const controlsPx = Math.min(CONTROLS_PX, Math.max(width * 0.4, 312));
  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      <View style={[styles.fill, isLow && styles.lowStage]}>
        <StageBar
          title={routine.title}
          view={isWide ? null : view}
          onView={setView}
          seenFrom={seenFrom}
          onTurn={turn}
          upright={isLow}
        />
        <Stage {...shown} view={isWide ? 'both' : view} seenFrom={seenFrom} />
      </View>
      <View
        style={[
          styles.panel,
          isLandscape
            ? [styles.side, {width: controlsPx}]
            : isWide && styles.row,
          {paddingBottom: Math.max(insets.bottom, isLow ? 0 : space.xs)},
        ]}>
        {isWide && (
          <View style={styles.fill}>
            <MovementList
              {...shown}
              onChoose={controls.jumpTo}
              style={[StyleSheet.absoluteFill, !isLow && styles.list]}
            />
          </View>
        )}
        <View
          style={[
            styles.controls,
            isLandscape ? styles.underList : isWide && {width: CONTROLS_PX},
            isLow && styles.low,
          ]}>
          <Caption {...shown} />
          <ScrubBar {...shown} />
          <View>
            <Transport
              {...{controls, speed, mode, playing, ended, waiting}}
              compact={isLow}
            />
            <Tools
              controls={controls}
              isRehearsing={mode === 'rehearse'}
              onOpenList={isWide ? null : openList}
            />
            <TapShield />
          </View>
        </View>
      </View>
      {isListOpen && (
        <Sheet
          tall
          title={t('simulation.movements')}
          label={routine.title}
          onClose={() => setIsListOpen(false)}>
          <MovementList
            {...shown}
            follows={false}
            onChoose={index => {
              controls.jumpTo(index);
              setIsListOpen(false);
            }}
          />
        </Sheet>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  lowStage: {flexDirection: 'row', paddingTop: space.sm},
  panel: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: stageColours.card,
  },
  side: {borderTopRightRadius: 0, borderBottomLeftRadius: radius.sheet},
  list: {top: space.md},
  controls: {paddingHorizontal: space.xl, paddingTop: space.sm},
  underList: {borderTopWidth: 1, borderTopColor: stageColours.hairline},
  low: {paddingTop: 0, paddingHorizontal: space.lg},
});

import {useCallback, useEffect, useRef, useState} from 'react';
import {FlatList, PixelRatio, StyleSheet} from 'react-native';
import {space} from '../../constants/theme';
import {useLatest} from '../../hooks/useLatest';
import {useSize} from '../../hooks/useSize';
import {useTranslation} from '../../hooks/useTranslation';
import {MovementRow} from './MovementRow';

const ROW_PX = 54;

/** Scrolls with the ride if it `follows`. While rehearsing, the movements ahead are left blank. */
export const MovementList = ({
  routine,
  ride,
  playback,
  onChoose,
  follows = true,
  style,
}) => {
  const {t} = useTranslation();
  const list = useRef(null);
  const [size, onLayout] = useSize();
  const {stepIndex, mode} = playback;
  const [openedAt] = useState(stepIndex);
  const shownIndex = follows ? stepIndex : openedAt;
  const rowPx = Math.round(ROW_PX * Math.max(PixelRatio.getFontScale(), 1));
  const latestOnChoose = useLatest(onChoose);
  const choose = useCallback(
    index => latestOnChoose.current(index),
    [latestOnChoose],
  );

  useEffect(() => {
    if (size) {
      const abovePx = Math.floor(size.heightPx / rowPx / 3) * rowPx;
      list.current.scrollToOffset({
        offset: Math.max(shownIndex * rowPx - abovePx, 0),
        animated: false,
      });
    }
  }, [shownIndex, rowPx, size]);

  return (
    <FlatList
      ref={list}
      testID="movement-list"
      aria-label={t('simulation.movements')}
      data={routine.steps}
      extraData={`${stepIndex} ${mode}`}
      onLayout={onLayout}
      windowSize={3}
      getItemLayout={(_, index) => ({
        length: rowPx,
        offset: rowPx * index,
        index,
      })}
      renderItem={({item, index}) => (
        <MovementRow
          step={item}
          ridden={ride.steps[index]}
          index={index}
          heightPx={rowPx}
          isCurrent={index === stepIndex}
          isHidden={mode === 'rehearse' && index > stepIndex}
          onChoose={choose}
        />
      )}
      style={style}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: space.sm, paddingVertical: space.xs},
});

import {useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {paperColours} from '../../constants/paperTheme';
import {useColours} from '../../hooks/useColours';
import {Page} from './Page';

// Layout is reported before the native views are mounted.
const afterMounting = done =>
  requestAnimationFrame(() => requestAnimationFrame(done));

/**
 * Mounts a page at full size under a cover, for a phone to take its picture. Its ref
 * has `show(sheet, page, widthPx)`, which resolves with the view, and `clear()`.
 */
export const PageCamera = ({ref}) => {
  const colours = useColours();
  const [shot, setShot] = useState(null);
  const view = useRef(null);
  const shots = useRef(0);

  useImperativeHandle(
    ref,
    () => ({
      show: (sheet, page, widthPx) =>
        new Promise(resolve =>
          setShot({key: ++shots.current, sheet, page, widthPx, resolve}),
        ),
      clear: () => setShot(null),
    }),
    [],
  );

  return (
    shot && (
      <View aria-hidden style={styles.hidden}>
        <View
          key={shot.key}
          ref={view}
          testID="page-to-capture"
          collapsable={false}
          onLayout={() => afterMounting(() => shot.resolve(view.current))}
          style={[styles.paper, {width: shot.widthPx}]}>
          <Page sheet={shot.sheet} page={shot.page} widthPx={shot.widthPx} />
        </View>
        <View style={[styles.hidden, {backgroundColor: colours.ground}]} />
      </View>
    )
  );
};

const styles = StyleSheet.create({
  hidden: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  paper: {flexShrink: 0, backgroundColor: paperColours.paper},
});

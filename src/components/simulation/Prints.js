import {memo, useMemo} from 'react';
import {useDerivedValue} from 'react-native-reanimated';
import {G} from 'react-native-svg';

import {palettes} from '../../constants/stageTheme';
import {HOOVES, MM_PER_M, printPaths, rescale} from '../../core/drawing';
import {readerOf} from '../../core/playback';
import {useCoarseSec} from '../../hooks/useCoarseSec';
import {MovingPath} from './MovingPath';

// A new print lies under its hoof for longer than this, so nobody sees it arrive late.
const REDRAWS_PER_SEC = 6;

export const Prints = memo(({ride, sec, projection}) => {
  const inMm = useMemo(() => rescale(projection, MM_PER_M), [projection]);
  const drawnSec = useCoarseSec(sec, REDRAWS_PER_SEC);
  const readRide = readerOf(ride);
  const drawing = useDerivedValue(() => ({
    paths: printPaths(readRide(), drawnSec.value, inMm),
  }));
  return (
    <G transform={`scale(${projection.pxPerM / MM_PER_M})`}>
      {HOOVES.map(hoof => (
        <MovingPath
          key={hoof}
          drawing={drawing}
          name={hoof}
          paint={{fill: palettes.stage.hoof[hoof], fillOpacity: 0.8}}
        />
      ))}
    </G>
  );
});

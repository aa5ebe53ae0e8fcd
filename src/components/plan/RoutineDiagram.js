import {useMemo} from 'react';
import {palettes} from '../../constants/stageTheme';
import {fitArena} from '../../core/drawing';
import {planRide} from '../../core/dressage';
import {exerciseDiagram} from '../../core/guide';
import {lyingHeightPx, overviewLayers} from '../../core/routines';
import {useTranslation} from '../../hooks/useTranslation';
import {Drawing} from '../arena';

const LETTERS_PX = 24;

const overview = (routine, widthPx) => {
  const {arena} = routine;
  const heightPx = lyingHeightPx(arena, widthPx, LETTERS_PX);
  const layout = fitArena({arena, widthPx, heightPx, seenFrom: 'side'});
  return {layers: overviewLayers(layout, planRide(routine)), widthPx, heightPx};
};

/** A built-in exercise as the lateral guide draws it, a saved routine as its editor does. */
export const RoutineDiagram = ({routine, isBuiltIn, widthPx}) => {
  const {t} = useTranslation();
  const picture = useMemo(
    () =>
      isBuiltIn
        ? exerciseDiagram(routine, widthPx, palettes.page)
        : overview(routine, widthPx),
    [routine, isBuiltIn, widthPx],
  );
  return (
    <Drawing
      {...picture}
      label={t('plan.link.diagram', {title: routine.title})}
    />
  );
};

import {useMemo} from 'react';
import {courseDiagram} from '../../core/course';
import {fitCamera} from '../../core/course/camera';
import {useTranslation} from '../../hooks/useTranslation';
import {Drawing} from '../arena/Drawing';

/** A whole course as a still picture, with the arena's long side across the screen. */
export const CourseDiagram = ({course, widthPx}) => {
  const {t} = useTranslation();
  const {arenaWidthM, arenaLengthM} = course;
  const seenFrom = arenaLengthM > arenaWidthM ? 'side' : 'A';
  const {pxPerM} = fitCamera(course, {widthPx, heightPx: widthPx});
  const heightPx = widthPx - Math.abs(arenaLengthM - arenaWidthM) * pxPerM;
  const shapes = useMemo(
    () => courseDiagram({course, widthPx, heightPx, seenFrom, t}),
    [course, widthPx, heightPx, seenFrom, t],
  );
  const label = t('course.plan', {width: arenaWidthM, length: arenaLengthM});
  return <Drawing {...{shapes, widthPx, heightPx, label}} />;
};

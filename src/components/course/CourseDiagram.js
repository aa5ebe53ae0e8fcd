import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {courseDiagram} from '../../core/course';
import {Drawing} from '../arena/Drawing';

/** A whole course as a still picture. */
export const CourseDiagram = ({
  course,
  widthPx,
  heightPx,
  seenFrom = 'A',
  style,
}) => {
  const {t} = useTranslation();
  const shapes = useMemo(
    () => courseDiagram({course, widthPx, heightPx, seenFrom, t}),
    [course, widthPx, heightPx, seenFrom, t],
  );
  const label = t('course.plan', {
    width: course.arenaWidthM,
    length: course.arenaLengthM,
  });
  return <Drawing {...{shapes, widthPx, heightPx, label, style}} />;
};

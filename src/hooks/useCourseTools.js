import {useState} from 'react';
import {v4 as uuid} from 'uuid';
import {createStore} from 'zustand';
import {LIMITS} from '../constants/limits';
import {
  joinPoints,
  newLine,
  putLine,
  removeLine,
  snapPoint,
} from '../core/course/lineEdits';
import {
  addObstacle,
  changeObstacle,
  copyOfObstacle,
  newObstacle,
  removeObstacle,
} from '../core/course/obstacleEdits';
import {showToast} from '../stores/toastStore';
import {useTranslation} from './useTranslation';

const IDLE = {libraryOpen: false, draft: null, selectedId: null, shown: false};

const panelOf = ({libraryOpen, shown}, {pen, obstacle, line}) => {
  if (pen) {
    return 'pen';
  }
  // Fences are placed and turned with the library open; a tap asks for more.
  if (libraryOpen && !(shown && (obstacle || line))) {
    return 'library';
  }
  return (obstacle && 'obstacle') ?? (line && 'line') ?? 'overview';
};

/** The editor's tool, its selection, and every change that it can make to the course. */
export const useCourseTools = (course, edit) => {
  const {t} = useTranslation();
  const [mode, setMode] = useState(IDLE);
  // What a finger is in the middle of. It bypasses the document and React's tree.
  const [preview] = useState(() => createStore(() => null));
  const change = changes => setMode(before => ({...before, ...changes}));

  const withId = (list, id) => list.find(each => each.id === id);
  const obstacle = withId(course.obstacles, mode.selectedId);
  const line = withId(course.lines, mode.selectedId);
  // A line joins the course with its second point, and is a draft until then.
  const pen = mode.draft && (withId(course.lines, mode.draft.id) ?? mode.draft);

  const saveLine = next => edit(before => putLine(before, next));

  const savePen = next =>
    next.points.length < 2 ? change({draft: next}) : saveLine(next);

  const place = placed => {
    if (edit(before => addObstacle(before, placed))) {
      change({selectedId: placed.id, shown: false});
    }
  };

  const finishStroke = ({line: drawn, joins}) => {
    if (drawn.points.length < 2) {
      return;
    }
    const isAnother = !joins && pen.points.length > 1;
    const next = isAnother ? {...drawn, id: uuid(), strides: null} : drawn;
    if (saveLine(next)) {
      change({draft: {...next, points: [], lengthM: 0}});
    }
  };

  return {
    preview,
    obstacle,
    line,
    pen,
    panel: panelOf(mode, {pen, obstacle, line}),

    openLibrary: () => setMode({...IDLE, libraryOpen: true}),
    closeLibrary: () => setMode(IDLE),
    select: selectedId => change({selectedId, shown: true}),
    hold: selectedId => change({selectedId}),
    deselect: () => change({selectedId: null, shown: false}),

    createObstacle: (kind, point) =>
      newObstacle(course, {
        id: uuid(),
        kind,
        point,
        label: kind.mark && t(`course.marks.${kind.mark}`),
      }),
    place,
    changeObstacle: (id, changes) =>
      edit(before => changeObstacle(before, id, changes)),
    duplicateObstacle: () => place(copyOfObstacle(course, obstacle, uuid())),
    removeObstacle: () => edit(before => removeObstacle(before, obstacle)),

    startLine: () =>
      course.lines.length < LIMITS.lines
        ? setMode({...IDLE, draft: newLine(uuid(), 'canter')})
        : showToast(t('refusal.tooMany_lines', {limit: LIMITS.lines})),
    extendLine: () =>
      setMode({...IDLE, draft: {...line, points: [], lengthM: 0}}),
    finishLine: () => setMode({...IDLE, selectedId: pen.id}),
    addPoint: point =>
      savePen({
        ...pen,
        points: joinPoints(pen.points, [snapPoint(point, course)]),
      }),
    savePen,
    finishStroke,
    saveLine,
    removeLine: () => edit(before => removeLine(before, line.id)),
  };
};

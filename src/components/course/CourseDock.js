import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {READING_WIDTH_PX, colours, radius} from '../../constants/theme';
import {OBSTACLE_CATEGORIES} from '../../core/course';
import {LibraryPanel} from './dock/LibraryPanel';
import {LinePanel} from './dock/LinePanel';
import {ObstaclePanel} from './dock/ObstaclePanel';
import {OverviewPanel} from './dock/OverviewPanel';
import {PenPanel} from './dock/PenPanel';

// The same for every panel, so that the arena never shifts under a finger.
const HEIGHT_PX = 184;

const PANELS = {
  overview: OverviewPanel,
  library: LibraryPanel,
  obstacle: ObstaclePanel,
  line: LinePanel,
  pen: PenPanel,
};

/** The panel under or beside the canvas. It is no modal sheet, since closing one would cancel a drag out of it. */
export const CourseDock = ({course, tools, placing, isBeside}) => {
  const {bottom} = useSafeAreaInsets();
  const [category, onCategory] = useState(OBSTACLE_CATEGORIES[0]);
  const Panel = PANELS[tools.panel];
  return (
    <View
      style={[
        styles.dock,
        isBeside && styles.beside,
        {minHeight: HEIGHT_PX + bottom, paddingBottom: bottom},
      ]}>
      <Panel {...{course, tools, placing, category, onCategory}} />
    </View>
  );
};

const styles = StyleSheet.create({
  dock: {
    width: '100%',
    maxWidth: READING_WIDTH_PX,
    alignSelf: 'center',
    justifyContent: 'space-evenly',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colours.card,
  },
  beside: {width: 360, alignSelf: 'flex-end'},
});

import Sortable from 'react-native-sortables';
import {space} from '../constants/theme';

const idOf = ({id}) => id;

/**
 * Rows reordered by their DragHandle, inside the Animated.ScrollView that
 * `scrollRef` (from useAnimatedRef) points at. Keep `renderItem` stable.
 */
export const SortableRows = ({data, renderItem, onMove, scrollRef}) => (
  <Sortable.Grid
    columns={1}
    data={data}
    keyExtractor={idOf}
    renderItem={renderItem}
    rowGap={space.sm}
    customHandle
    dragActivationDelay={0}
    activeItemScale={1.02}
    inactiveItemOpacity={0.8}
    enableActiveItemSnap={false}
    overDrag="vertical"
    itemEntering={null}
    itemExiting={null}
    scrollableRef={scrollRef}
    onDragEnd={({fromIndex, toIndex}) => onMove(fromIndex, toIndex)}
  />
);

import Sortable from 'react-native-sortables';
import {Grip} from './Grip';

export const DragHandle = () => (
  <Sortable.Handle>
    <Grip />
  </Sortable.Handle>
);

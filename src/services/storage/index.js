import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createStore} from './createStore';
import {exclusively} from './exclusively';

export const store = createStore(
  createAsyncStorage('equestrian-training-planner'),
  exclusively,
);

import {TOPIC_KEYS} from '../../core/guide';
import {movementName} from '../../core/routines';

export const topicOptions = t =>
  TOPIC_KEYS.map(value => ({value, label: movementName(value, null, t)}));

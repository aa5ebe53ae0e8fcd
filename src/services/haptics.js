import {trigger} from 'react-native-haptic-feedback';

export const tick = () => trigger('selection');

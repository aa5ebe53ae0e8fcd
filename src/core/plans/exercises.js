import sumBy from 'lodash/sumBy';

export const totalMinutes = exercises => sumBy(exercises, 'minutes');

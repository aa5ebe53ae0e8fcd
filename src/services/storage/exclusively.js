import pLimit from 'p-limit';

export const exclusively = pLimit(1);

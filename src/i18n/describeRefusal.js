import {Refusal} from '../core/library';
import i18n from './index';

/** The cause of a refusal in words; any other error gets the text at `fallbackKey`. */
export const describeRefusal = (error, fallbackKey) => {
  if (!(error instanceof Refusal)) {
    return i18n.t(fallbackKey);
  }
  const {code, details} = error;
  const cause = i18n.t(`refusal.${code}`, {...details, context: details.field});
  return details.itemNumber
    ? i18n.t(details.itemTitle ? 'refusal.inTitledItem' : 'refusal.inItem', {
        ...details,
        cause,
      })
    : cause;
};

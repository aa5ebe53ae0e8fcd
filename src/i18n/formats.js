import dayjs from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/es';
import 'dayjs/locale/fr';
import 'dayjs/locale/it';
import 'dayjs/locale/sv';
import i18n, {translatorFor} from './index';

const t = (key, values) => translatorFor(i18n.language)(key, values);

export const formatDay = iso =>
  dayjs(iso).locale(i18n.language).format(t('common.dateFormat'));

export const formatNumber = value => t('common.number', {value});

/** "20x60" as "20×60", with the language's decimal mark. */
export const formatArena = arena =>
  arena.split('x').map(Number).map(formatNumber).join('×');

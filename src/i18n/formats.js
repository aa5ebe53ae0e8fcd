import dayjs from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/es';
import 'dayjs/locale/fr';
import 'dayjs/locale/it';
import 'dayjs/locale/sv';
import i18n from './index';

export const formatDay = iso =>
  dayjs(iso).locale(i18n.language).format(i18n.t('common.dateFormat'));

export const formatNumber = value => i18n.t('common.number', {value});

/** "20x60" as "20×60", with the language's decimal mark. */
export const formatArena = arena =>
  arena.split('x').map(Number).map(formatNumber).join('×');

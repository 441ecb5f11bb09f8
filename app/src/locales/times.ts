import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { currentLanguage } from './i18n';

/** HH:mm, with the date if not today. */
export const formatTime = (time: string) =>
  format(time, isToday(time) ? 'HH:mm' : 'PP, HH:mm', { locale: { de, en: enGB }[currentLanguage()] });

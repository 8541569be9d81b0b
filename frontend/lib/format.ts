import type { Locale } from '@onetwo/domain/account/settings';
import { getSeoulTime } from '@onetwo/domain/common/calendar';
import { MINUTE_MS } from '@onetwo/domain/common/durations';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';
import { setDay } from 'date-fns/setDay';
import { i18n } from './i18n';

/** An instant in epoch milliseconds, or a calendar date as `YYYY-MM-DD`. */
type DateValue = number | string;

const DATE_LOCALES = { ko, en: enUS };

const PATTERNS = {
  ko: {
    date: 'M월 d일 (EEE)',
    fullDate: 'yyyy년 M월 d일 (EEE)',
    shortDate: 'M월 d일',
    shortDateWithYear: 'yyyy년 M월 d일',
    month: 'yyyy년 M월',
  },
  en: {
    date: 'EEE, MMM d',
    fullDate: 'EEE, MMM d, yyyy',
    shortDate: 'MMM d',
    shortDateWithYear: 'MMM d, yyyy',
    month: 'MMMM yyyy',
  },
};

export interface Formatter {
  /** "3분 전"; from a week ago, the short date. */
  formatRelativeTime: (instant: number) => string;
  /** "1월 10일 (일)", with the year if it is not this one. */
  formatDate: (date: DateValue) => string;
  /** "1월 10일", with the year if it is not this one. */
  formatShortDate: (date: DateValue) => string;
  formatFullDate: (date: DateValue) => string;
  formatMonth: (date: DateValue) => string;
  formatShortMonth: (date: DateValue) => string;
  formatTime: (instant: number) => string;
  formatSeoulTime: (instant: number) => string;
  formatDateTime: (instant: number) => string;
  /** `weekday` counts from 0 for Sunday; 7 is Sunday too. */
  formatWeekday: (weekday: number) => string;
  formatNumber: (value: number) => string;
}

function toDate(date: DateValue): Date {
  return typeof date === 'string' ? parseISO(date) : new Date(date);
}

export function createFormatter(locale: Locale): Formatter {
  const t = i18n.getFixedT(locale);
  const patterns = PATTERNS[locale];
  const numberFormat = new Intl.NumberFormat(locale);

  function applyPattern(date: DateValue, pattern: string): string {
    return format(toDate(date), pattern, { locale: DATE_LOCALES[locale] });
  }

  function formatShortDate(date: DateValue): string {
    const pattern = isThisYear(toDate(date)) ? patterns.shortDate : patterns.shortDateWithYear;
    return applyPattern(date, pattern);
  }

  function formatRelativeTime(instant: number): string {
    const minutes = Math.floor((Date.now() - instant) / MINUTE_MS);
    const hours = Math.floor(minutes / 60);
    const days = Math.floor(hours / 24);
    if (minutes < 1) return t('ui.relativeTime.now');
    if (hours < 1) return t('ui.relativeTime.minutes', { minutes });
    if (days < 1) return t('ui.relativeTime.hours', { hours });
    if (days < 7) return t('ui.relativeTime.days', { days });
    return formatShortDate(instant);
  }

  return {
    formatRelativeTime,
    formatShortDate,
    formatDate: (date) =>
      applyPattern(date, isThisYear(toDate(date)) ? patterns.date : patterns.fullDate),
    formatFullDate: (date) => applyPattern(date, patterns.fullDate),
    formatMonth: (date) => applyPattern(date, patterns.month),
    formatShortMonth: (date) => applyPattern(date, 'MMM'),
    formatTime: (instant) => applyPattern(instant, 'HH:mm'),
    formatSeoulTime: getSeoulTime,
    formatDateTime: (instant) => `${formatShortDate(instant)} ${applyPattern(instant, 'HH:mm')}`,
    formatWeekday: (weekday) => applyPattern(setDay(0, weekday).getTime(), 'EEE'),
    formatNumber: (value) => numberFormat.format(value),
  };
}

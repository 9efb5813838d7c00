import { isSameDay } from 'date-fns/isSameDay';
import type { TFunction } from 'i18next';
import type { PhoneLocale } from '../services/types';

/** Times, dates and numbers as the phone's owner writes them. */
export function createFormat(
  tag: string,
  { uses24HourClock, firstWeekday }: PhoneLocale,
  t: TFunction,
) {
  const dates = (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(tag, options);
  const numbers = (options?: Intl.NumberFormatOptions) => new Intl.NumberFormat(tag, options);

  const hourCycle = uses24HourClock === null ? undefined : uses24HourClock ? 'h23' : 'h12';
  const clock = { hour: 'numeric', minute: '2-digit', hourCycle } as const;
  const time = dates(clock);
  const dateAndTime = dates({ day: 'numeric', month: 'short', ...clock });
  const weekdays = { short: dates({ weekday: 'short' }), long: dates({ weekday: 'long' }) };
  const plain = numbers();
  const twoDigits = numbers({ minimumIntegerDigits: 2 });
  const percent = numbers({ style: 'percent' });

  // A week that begins on a Sunday and has no clock change.
  const inPlainWeek = (weekday: number, timeOfDay = '12:00') =>
    new Date(`2023-01-0${weekday + 1}T${timeOfDay}:00`);

  // Spanish, Italian and Portuguese make the article agree with the hour shown: la 1:30, las 2:30.
  function clockWords(date: Date) {
    const shown = time.format(date);
    return { time: shown, count: parseInt(shown, 10) };
  }

  return {
    weekOrder: Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7),
    weekday: (day: number, length: 'short' | 'long') => weekdays[length].format(inPlainWeek(day)),
    timeOfDay: (timeOfDay: string) => time.format(inPlainWeek(0, timeOfDay)),
    unlockedUntil: (iso: string) => t('reward.until', clockWords(new Date(iso))),
    until: (date: Date, now: Date) =>
      t(isSameDay(date, now) ? 'lock.until' : 'lock.untilDay', {
        day: weekdays.long.format(date),
        ...clockWords(date),
      }),
    moment: (iso: string) => dateAndTime.format(new Date(iso)),
    date: (iso: string) =>
      dates({ day: 'numeric', month: 'long', year: 'numeric' }).format(new Date(iso)),
    number: (value: number) => plain.format(value),
    percent: (value: number) => percent.format(value / 100),
    money: (cents: number, currency: string) =>
      numbers({ style: 'currency', currency }).format(cents / 100),

    duration(minutes: number): string {
      if (minutes <= 120) return t('common.minutes', { count: minutes });
      const hours = t('common.hours', { count: Math.floor(minutes / 60) });
      return minutes % 60 === 0
        ? hours
        : `${hours} ${t('common.minutes', { count: minutes % 60 })}`;
    },

    countdown(until: Date, now: Date): string {
      const seconds = Math.max(0, Math.ceil((until.getTime() - now.getTime()) / 1000));
      const minutes = Math.floor(seconds / 60);
      const [first = 0, ...rest] =
        minutes < 60
          ? [minutes, seconds % 60]
          : [Math.floor(minutes / 60), minutes % 60, seconds % 60];
      return [plain.format(first), ...rest.map((part) => twoDigits.format(part))].join(':');
    },
  };
}

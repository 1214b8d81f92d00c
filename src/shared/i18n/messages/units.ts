import { defineMessages } from '../define-messages';

export const units = defineMessages({
  en: {
    seconds: '%{seconds} s',
    minutes: '%{minutes} min',
    minuteUnit: 'min',
    hours: '%{hours} h',
    compactHours: '%{hours}h',
    hoursAndMinutes: '%{hours}h %{minutes}m',
    days: { one: '%{count} day', other: '%{count} days' },
    percent: '%{sign}%{value}%',
    justNow: 'Just now',
    minutesAgo: '%{count} min ago',
    hoursAgo: '%{count} h ago',
    daysAgo: { one: '%{count} day ago', other: '%{count} days ago' },
  },
  tr: {
    seconds: '%{seconds} sn',
    minutes: '%{minutes} dk',
    minuteUnit: 'dk',
    hours: '%{hours} sa',
    compactHours: '%{hours} sa',
    hoursAndMinutes: '%{hours} sa %{minutes} dk',
    days: { one: '%{count} gün', other: '%{count} gün' },
    percent: '%{sign}%%{value}',
    justNow: 'Az önce',
    minutesAgo: '%{count} dk önce',
    hoursAgo: '%{count} sa önce',
    daysAgo: { one: '%{count} gün önce', other: '%{count} gün önce' },
  },
});

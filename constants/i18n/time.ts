import { defineDictionary } from './defineDictionary';

const ENGLISH_MONTH_NAMES =
  'January February March April May June July August September October November December'.split(' ');

function getShortMonthName(month: number): string | undefined {
  return ENGLISH_MONTH_NAMES[month - 1]?.slice(0, 3);
}

/** Screens read these through `useFormatters`, which converts timestamps to Taiwan time. */
export const timeDictionary = defineDictionary({
  'zh-TW': {
    today: '今天',
    yesterday: '昨天',
    weekdays: ['一', '二', '三', '四', '五', '六', '日'],
    monthDay: (month: number, day: number) => `${month} 月 ${day} 日`,
    fullDate: (year: number, month: number, day: number) => `${year} 年 ${month} 月 ${day} 日`,
    yearMonth: (year: number, month: number) => `${year} 年 ${month} 月`,
    minutes: (minuteCount: number) => `${minuteCount} 分鐘`,
  },
  en: {
    today: 'Today',
    yesterday: 'Yesterday',
    weekdays: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
    monthDay: (month, day) => `${getShortMonthName(month)} ${day}`,
    fullDate: (year, month, day) => `${getShortMonthName(month)} ${day}, ${year}`,
    yearMonth: (year, month) => `${ENGLISH_MONTH_NAMES[month - 1]} ${year}`,
    minutes: (minuteCount) => `${minuteCount} min`,
  },
});

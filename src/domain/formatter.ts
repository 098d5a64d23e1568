import { dayOf, timeOf, type Time, type Timestamp } from './clock';
import { formatDay, formatTime, type DateFormat } from './dateFormat';
import type { Day } from './day';
import { formatDecimal } from './decimal';
import type { Locale } from './locale';
import { formatMoney, type Money } from './money';
import { joined } from './text';

/** Writes values the way this user reads them. */
export interface Formatter {
  day: (day: Day) => string;
  time: (time: Time) => string;
  /** Also takes a bare day, for a moment whose time is unknown. */
  moment: (moment: Timestamp) => string;
  money: (money: Money) => string;
  number: (value: number) => string;
}

export function createFormatter(dateFormat: DateFormat, locale: Locale): Formatter {
  const day = (value: Day) => formatDay(value, dateFormat);
  const time = (value: Time) => formatTime(value, locale.uses24HourClock);
  return {
    day,
    time,
    moment: moment => joined([day(dayOf(moment)), timeOf(moment) && time(timeOf(moment))], ', '),
    money: money => formatMoney(money, locale.languageTag),
    number: value => formatDecimal(value, locale.decimalSeparator),
  };
}

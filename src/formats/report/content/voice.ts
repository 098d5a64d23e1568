import type { DateFormat } from '../../../domain/dateFormat';
import type { Day } from '../../../domain/day';
import type { Formatter } from '../../../domain/formatter';

/** What is needed, beside a record, to put it into words. */
export interface Voice {
  format: Formatter;
  dateFormat: DateFormat;
  today: Day;
}

import { MAX_INTERVAL, type Interval } from '../../../domain/interval';
import { parsed, refused, type Parsed } from '../../../domain/parsed';
import { fold } from '../../../domain/text';
import { vocabulary } from './words';

const ADVICE = 'Write how often it repeats, such as “quarterly”, “18 months” or “14 days”.';

const readPhrase = vocabulary(
  {
    never: `none, no, never, once, one time, one time only, one off, single, no repeat,
      does not repeat, as needed, as required, when needed, prn, false, 0`,
    unclear: 'bimonthly, biannual, biannually',
    '1 day': 'daily',
    '1 week': 'weekly',
    '2 weeks': 'biweekly, fortnightly',
    '1 month': 'monthly',
    '3 months': 'quarterly, qtrly, qtr',
    '6 months': 'semiannual, semiannually, half yearly',
    '1 year': 'annual, annually, yearly',
    '2 years': 'biennial, biennially',
  },
  ADVICE,
);

const readUnit = vocabulary(
  {
    day: 'd, day, days',
    week: 'w, wk, wks, week, weeks, weekly',
    month: 'm, mo, mos, mth, mths, month, months, monthly',
    quarter: 'quarter, quarters',
    year: 'y, yr, yrs, year, years, yearly',
  },
  ADVICE,
);

const LENGTHS = {
  day: { count: 1, unit: 'days' },
  week: { count: 1, unit: 'weeks' },
  month: { count: 1, unit: 'months' },
  quarter: { count: 3, unit: 'months' },
  year: { count: 12, unit: 'months' },
} satisfies Record<string, Interval>;

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

/** `every other week` becomes `2 week`, and `twice a year`, `6 months`. */
function asCountAndUnit(text: string): string {
  return fold(text)
    .replace(/\s+/g, ' ')
    .replace(/,(?=\d{3} day)/, '')
    .replace(/[a-z]+/g, word => String(NUMBER_WORDS.indexOf(word) + 1 || word))
    .replace(/^(once )?(every|each|per|a) /, '')
    .replace(/^other /, '2 ')
    .replace(/^twice /, '2x ')
    .replace(
      /^(\d+) ?(?:x|times)[ /]*(?:a |per )?(?:year|yr|yearly)$/,
      (_, times) => `${12 / Number(times)} months`,
    );
}

/** `headerUnit` is what a bare number counts, as under the header "Repeat (months)". */
export function readRepeat(text: string, headerUnit = ''): Parsed<Interval | null> {
  const phrase = readPhrase(text);
  const spelled = phrase.ok ? phrase.value : asCountAndUnit(text.trim());
  if (spelled === 'never') return parsed(null);
  if (spelled === 'unclear') {
    return refused('People use this word in two senses. Write it as, say, “2 months”.');
  }
  const [isCount, times = 1, word] = /^(\d+(?:\.\d+)?)?[ -]?([a-z]*)\.?$/.exec(spelled) ?? [];
  const length = readUnit(word || headerUnit);
  if (!isCount || !length.ok) return refused(ADVICE);

  const { unit, count: each } = LENGTHS[length.value];
  const count = Number(times) * each;
  if (!Number.isInteger(count) || count < 1) return refused(ADVICE);
  return count > MAX_INTERVAL[unit]
    ? refused('A repeat interval can be at most 20 years.')
    : parsed({ count, unit });
}

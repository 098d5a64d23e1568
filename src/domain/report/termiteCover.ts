import { addDays, earlierDay, type Day } from '../day';
import type { LogRecord } from '../records';
import { compareText, fold } from '../text';

type Contract = LogRecord<'contract'>;

/** Days between two terms, both ends included. */
export interface Gap {
  from: Day;
  to: Day;
  /** False if a contract without a start date may have covered some of them. */
  isCertain: boolean;
}

export interface TermiteCover {
  inForce: Contract[];
  /** The last day of the latest term that is over. */
  endedOn?: Day;
  /** The first day of the next term that has yet to begin. */
  startsOn?: Day;
  gaps: Gap[];
  terms: number;
}

/** Also true of a name that the user typed, such as "Drywood termites". */
export const namesTermites = (pest: string | null) => fold(pest ?? '').includes('termite');

export function lastCoveredDay({ expiryDate, stoppedOn }: Contract): Day {
  return earlierDay(expiryDate, stoppedOn ?? expiryDate);
}

/** A contract marked ended is over at once. One that expires today still covers today. */
export const isOver = (contract: Contract, today: Day) =>
  contract.stoppedOn !== null || contract.expiryDate < today;

function gapsBetween(terms: Contract[]): Gap[] {
  const gaps: Gap[] = [];
  let from: Day | undefined;
  for (const [index, term] of terms.entries()) {
    if (from && from < term.date) {
      const isCertain = terms.slice(index).every(later => later.startDate);
      gaps.push({ from, to: addDays(term.date, -1), isCertain });
    }
    const dayAfter = addDays(lastCoveredDay(term), 1);
    if (!from || from < dayAfter) from = dayAfter;
  }
  return gaps;
}

/** Takes all of a property's contracts, because a narrower choice would show gaps that never were. */
export function termiteCover(contracts: Contract[], today: Day): TermiteCover {
  const terms = contracts
    .filter(term => namesTermites(term.pestType) && term.date <= lastCoveredDay(term))
    .sort((a, b) => compareText(a.date, b.date));
  const past = terms.filter(term => isOver(term, today));
  const open = terms.filter(term => !isOver(term, today));
  return {
    inForce: open.filter(term => term.date <= today),
    endedOn: past.map(lastCoveredDay).sort().pop(),
    startsOn: open.find(term => term.date > today)?.date,
    gaps: gapsBetween(terms),
    terms: terms.length,
  };
}

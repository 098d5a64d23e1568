import Joi from 'joi';
import type { Day } from '../day';
import { optional, readDay } from '../fields';
import { refused } from '../parsed';

/** Above this many records, the user is warned of the wait. */
export const LONG_REPORT_RECORDS = 500;

/** Which records a report holds. A part that is absent or empty narrows nothing. */
export interface ReportScope {
  propertyId: string;
  from?: Day | null;
  to?: Day | null;
  pests?: string[];
}

export interface ReportOptions extends ReportScope {
  withoutCosts?: boolean;
  /** Adds a section with every event in order. */
  byDate?: boolean;
  /** Adds every photo at a large size. */
  photoAppendix?: boolean;
}

/** The whole history. It is also the form as it opens. */
export function defaultOptions(propertyId: string) {
  const pests: string[] = [];
  return {
    propertyId,
    from: '',
    to: '',
    pests,
    withoutCosts: false,
    byDate: false,
    photoAppendix: false,
  };
}

export type ReportForm = ReturnType<typeof defaultOptions>;

export const reportSchema = Joi.object<Required<ReportOptions>>({
  propertyId: Joi.string().required().messages({ 'string.empty': 'Choose a property.' }),
  from: optional(readDay).allow(null),
  to: optional((text, _, { from }) =>
    typeof from === 'string' && text < from
      ? refused('The end of the period cannot come before its start.')
      : readDay(text),
  ).allow(null),
  pests: Joi.array().items(Joi.string()).default([]),
  withoutCosts: Joi.boolean().default(false),
  byDate: Joi.boolean().default(false),
  photoAppendix: Joi.boolean().default(false),
});

export const hasPeriod = ({ from, to }: ReportScope) => Boolean(from || to);

export const isPartial = (scope: ReportScope) => hasPeriod(scope) || Boolean(scope.pests?.length);

export const UNNAMED_PEST_RULE =
  'Contracts and notices that name no pest are included, since they may concern these.';

import { addDays, addMonths, dayParts, daysBetween, earlierDay, type Day } from '../day';
import {
  choice,
  optional,
  optionalChoice,
  optionalText,
  readDay,
  required,
  requiredText,
  TEXT_LIMITS,
} from '../fields';
import type { Money } from '../money';
import { refused } from '../parsed';
import { TERMITES } from '../pests';
import { recordSchema, type RecordKind } from './base';
import { costFields, costForm, optionalPest, type CostForm } from './sharedFields';

export const CONTRACT_KINDS = {
  termiteBond: 'Termite bond',
  warranty: 'Warranty',
  servicePlan: 'Service plan',
};
export const CONTRACT_REMEDIES = {
  retreatment: 'Retreatment only',
  retreatmentAndRepair: 'Retreatment and repair',
};
export const YES_OR_NO = { yes: 'Yes', no: 'No' };

type ContractKind = keyof typeof CONTRACT_KINDS;
type Remedy = keyof typeof CONTRACT_REMEDIES;
type YesOrNo = keyof typeof YES_OR_NO;

export interface ContractContent {
  company: string;
  kind: ContractKind;
  /** The pest it covers. Always termites for a termite bond. */
  pestType: string | null;
  startDate: Day | null;
  expiryDate: Day;
  cost: Money | null;
  coverage: string | null;
  contractNo: string | null;
  phone: string | null;
  remedy: Remedy | null;
  transferable: YesOrNo | null;
}

export interface ContractForm extends CostForm {
  company: string;
  kind: ContractKind;
  pestType: string;
  startDate: string;
  expiryDate: string;
  coverage: string;
  contractNo: string;
  phone: string;
  remedy: Remedy | '';
  transferable: YesOrNo | '';
}

const DAYS_PER_MONTH = 365.25 / 12;

/** Starts the day after the old term and lasts as long, or a year if its start is unknown. */
function nextTerm({ startDate, expiryDate }: ContractContent) {
  const nextStart = addDays(expiryDate, 1);
  const days = startDate ? daysBetween(startDate, expiryDate) : 365;
  const months = Math.round(days / DAYS_PER_MONTH);
  if (months === 0) return { startDate: nextStart, expiryDate: addDays(nextStart, days) };
  const endsWithTheMonth = dayParts(nextStart).dayOfMonth === 1;
  return {
    startDate: nextStart,
    expiryDate: endsWithTheMonth
      ? addDays(addMonths(nextStart, months), -1)
      : addMonths(expiryDate, months),
  };
}

export const contract: RecordKind<ContractContent, ContractForm> = {
  label: 'Contract',
  plural: 'Contracts',
  photoTags: ['document', 'evidence'],

  schema: recordSchema<ContractContent>({
    company: requiredText('Company', TEXT_LIMITS.line, 'Enter the company.'),
    kind: choice(CONTRACT_KINDS, 'Choose a contract type.'),
    pestType: optionalPest,
    startDate: optional(readDay),
    expiryDate: required(
      (text, _, { startDate }) =>
        typeof startDate === 'string' && text <= startDate
          ? refused('The expiry date must be after the start date.')
          : readDay(text),
      'Choose the expiry date.',
    ),
    ...costFields,
    coverage: optionalText('Coverage notes', TEXT_LIMITS.notes),
    contractNo: optionalText('Contract number', TEXT_LIMITS.line),
    phone: optionalText('Company phone', TEXT_LIMITS.name),
    remedy: optionalChoice(CONTRACT_REMEDIES),
    transferable: optionalChoice(YES_OR_NO),
  }).custom((content: ContractContent) =>
    content.kind === 'termiteBond' ? { ...content, pestType: TERMITES } : content,
  ),

  blankForm: defaults => ({
    company: '',
    kind: 'termiteBond',
    pestType: '',
    startDate: '',
    expiryDate: '',
    ...costForm(null, defaults),
    coverage: '',
    contractNo: '',
    phone: '',
    remedy: '',
    transferable: '',
  }),

  toForm: (content, defaults) => ({
    company: content.company,
    kind: content.kind,
    pestType: content.pestType ?? '',
    startDate: content.startDate ?? '',
    expiryDate: content.expiryDate,
    ...costForm(content.cost, defaults),
    coverage: content.coverage ?? '',
    contractNo: content.contractNo ?? '',
    phone: content.phone ?? '',
    remedy: content.remedy ?? '',
    transferable: content.transferable ?? '',
  }),

  schedule: ({ startDate, expiryDate }, enteredOn) => ({
    date: startDate ?? earlierDay(enteredOn, expiryDate),
    nextDueDate: expiryDate,
  }),

  title: content => CONTRACT_KINDS[content.kind],

  summary: content => content.company,

  facts: (content, format) => [
    ['Company', content.company],
    ['Start date', content.startDate && format.day(content.startDate)],
    ['Expiry date', format.day(content.expiryDate)],
    ['Contract number', content.contractNo],
    ['Company phone', content.phone],
    ['Covers', content.remedy && CONTRACT_REMEDIES[content.remedy]],
    ['Transferable', content.transferable && YES_OR_NO[content.transferable]],
    ['Coverage notes', content.coverage],
  ],

  searchTexts: content => [content.company, content.contractNo, content.phone, content.coverage],

  reminder: {
    followUpLabel: 'Renew',
    stopLabel: 'Mark ended',
    resumeLabel: 'Mark not ended',
    followUpForm: (content, defaults) => ({
      ...contract.toForm(content, defaults),
      ...nextTerm(content),
    }),
  },
};

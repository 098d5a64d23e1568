import { dayOf } from '../clock';
import type { Day } from '../day';
import { optionalText, readDay, required, TEXT_LIMITS } from '../fields';
import { describeInterval, nextDueDate, type Interval } from '../interval';
import type { Money } from '../money';
import { joined } from '../text';
import { recordSchema, type RecordKind } from './base';
import {
  BLANK_PRODUCT,
  productFacts,
  productForm,
  productsField,
  type Product,
  type ProductForm,
} from './product';
import {
  costFields,
  costForm,
  intervalField,
  intervalForm,
  requiredPest,
  requiredRooms,
  type CostForm,
  type IntervalForm,
} from './sharedFields';

export interface TreatmentContent {
  roomIds: string[];
  pestType: string;
  date: Day;
  interval: Interval | null;
  products: Product[];
  cost: Money | null;
  company: string | null;
  technician: string | null;
  licenseNo: string | null;
  notes: string | null;
}

export interface TreatmentForm extends CostForm {
  roomIds: string[];
  pestType: string;
  date: string;
  interval: IntervalForm;
  products: ProductForm[];
  company: string;
  technician: string;
  licenseNo: string;
  notes: string;
}

export const treatment: RecordKind<TreatmentContent, TreatmentForm> = {
  label: 'Treatment',
  plural: 'Treatments',
  photoTags: ['before', 'after', 'evidence', 'document'],
  canBePlanned: true,

  schema: recordSchema({
    roomIds: requiredRooms,
    pestType: requiredPest,
    date: required(readDay, 'Choose a date.'),
    interval: intervalField,
    products: productsField,
    ...costFields,
    technician: optionalText('Technician', TEXT_LIMITS.line),
    company: optionalText('Company', TEXT_LIMITS.line),
    licenseNo: optionalText('License number', TEXT_LIMITS.line),
    notes: optionalText('Notes', TEXT_LIMITS.notes),
  }),

  blankForm: defaults => ({
    roomIds: [],
    pestType: '',
    date: dayOf(defaults.now),
    interval: intervalForm(null),
    products: [BLANK_PRODUCT],
    ...costForm(null, defaults),
    company: '',
    technician: '',
    licenseNo: '',
    notes: '',
  }),

  toForm: (content, defaults) => ({
    roomIds: content.roomIds,
    pestType: content.pestType,
    date: content.date,
    interval: intervalForm(content.interval),
    products: content.products.length
      ? content.products.map(product => productForm(product, defaults.decimalSeparator))
      : [BLANK_PRODUCT],
    ...costForm(content.cost, defaults),
    company: content.company ?? '',
    technician: content.technician ?? '',
    licenseNo: content.licenseNo ?? '',
    notes: content.notes ?? '',
  }),

  schedule: ({ date, interval }) => ({ date, nextDueDate: nextDueDate(date, interval) }),

  title: content => content.pestType,

  summary: ({ products, company }) =>
    joined(
      products.map(({ product }) => product),
      ', ',
    ) ||
    (company ?? ''),

  facts: (content, format) => [
    ['Date', format.day(content.date)],
    ['Repeat interval', content.interval && describeInterval(content.interval)],
    ['Company', content.company],
    ['Technician', content.technician],
    ['Applicator license number', content.licenseNo],
    ['Notes', content.notes],
  ],

  factsOfParts: ({ products }, format) => products.map(product => productFacts(product, format)),

  searchTexts: content => [
    ...content.products.flatMap(item => [item.product, item.brand, item.registrationNo, item.unit]),
    content.company,
    content.technician,
    content.licenseNo,
    content.notes,
  ],

  reminder: {
    followUpLabel: 'Mark re-applied',
    stopLabel: 'Stop reminding',
    resumeLabel: 'Resume reminding',
    followUpForm: (content, defaults) => ({
      ...treatment.toForm(content, defaults),
      date: dayOf(defaults.now),
    }),
  },
};

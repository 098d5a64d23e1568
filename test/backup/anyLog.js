// Anything that the forms accept, with a liking for extremes.
import fc from 'fast-check';
import { DATE_FORMATS } from '../../src/domain/dateFormat';
import { CONTRACT_KINDS, CONTRACT_REMEDIES } from '../../src/domain/records/contract';
import { FINDINGS } from '../../src/domain/records/inspection';
import { NOTICE_METHODS } from '../../src/domain/records/notice';
import { SIGHTING_EVIDENCE } from '../../src/domain/records/sighting';
import { DEFAULT_ROOMS } from '../../src/domain/room';
import { every } from '../support/testApp';

const keyOf = options => fc.constantFrom(...Object.keys(options));
const orBlank = arbitrary => fc.option(arbitrary, { nil: '', freq: 3 });

const text = limit =>
  fc
    .oneof(
      fc.string({ unit: 'binary', maxLength: limit }),
      fc.constantFrom('  1234-56 ', '"a",\\\n\u2028\u0001b', 'Кухня 厨房', 'null', '{"a":1}'),
      fc.constant('🐜'.repeat(limit)),
    )
    .filter(value => value.trim() !== '' && !value.includes('\0'));
const [line, notes] = [orBlank(text(200)), orBlank(text(10_000))];

const day = (from, to) =>
  fc
    .date({ min: new Date(from), max: new Date(to), noInvalidDate: true })
    .map(date => date.toISOString().slice(0, 10));
const pastDay = day('1900-01-01', '2027-03-27');

const cost = fc.constantFrom('', '0', '19.99', '1,000,000', '€23,07', '1500 yen', 'KWD 1.234');
const interval = fc.constantFrom(
  ...['none', 'monthly', 'annual'].map(kind => every(kind)),
  every(7300, 'days'),
  every(6, 'weeks'),
  every(240, 'months'),
);
const place = { rooms: fc.shuffledSubarray(DEFAULT_ROOMS, { minLength: 1 }), pestType: text(60) };

const product = fc.record({
  product: line,
  brand: line,
  registrationNo: line,
  quantity: fc.constantFrom('', '0.000001', '1.5', '999999999.999999'),
  unit: orBlank(text(60)),
});

const FIELDS = {
  treatment: {
    ...place,
    date: fc.oneof(pastDay, day('2027-03-28', '2199-12-31')),
    interval,
    products: fc.array(product, { maxLength: 3 }),
    cost,
    company: line,
    technician: line,
    licenseNo: line,
    notes,
  },
  sighting: {
    ...place,
    seenAt: fc.record({ date: pastDay, time: fc.constantFrom('', '00:00', '23:59') }),
    count: fc.constantFrom('', '1', '1000000'),
    evidence: orBlank(keyOf(SIGHTING_EVIDENCE)),
    note: line,
  },
  contract: {
    company: text(200),
    kind: keyOf(CONTRACT_KINDS),
    startDate: orBlank(day('1900-01-01', '2019-12-31')),
    expiryDate: day('2020-01-01', '2199-12-31'),
    cost,
    coverage: notes,
    contractNo: line,
    remedy: orBlank(keyOf(CONTRACT_REMEDIES)),
    transferable: fc.constantFrom('', 'yes', 'no'),
  },
  inspection: {
    ...place,
    finding: keyOf(FINDINGS),
    date: pastDay,
    interval,
    cost,
    inspector: line,
    stationsChecked: fc.constantFrom('', '0', '10000'),
    damageNotes: notes,
  },
  notice: {
    recipient: text(200),
    method: keyOf(NOTICE_METHODS),
    date: pastDay,
    message: notes,
    replyDate: fc.constantFrom('', '2027-03-27'),
  },
};

const entry = fc.record({
  kind: fc.oneof(
    ...Object.entries(FIELDS).map(([type, fields]) =>
      fc.tuple(fc.constant(type), fc.record(fields)),
    ),
  ),
  images: fc.array(fc.uint8Array({ maxLength: 2000, size: 'max' }), { maxLength: 2 }),
  follows: fc.boolean(),
  stopped: fc.boolean(),
});

export const anyLog = fc.record({
  preferences: fc.record({
    notifyHour: fc.nat(23),
    currency: fc.constantFrom('USD', 'EUR'),
    dateFormat: fc.constantFrom(...DATE_FORMATS),
  }),
  properties: fc.array(
    fc.record({ name: text(60), notes, room: text(60), entries: fc.array(entry) }),
    { minLength: 1, maxLength: 3 },
  ),
});

import { dayOf, timestampAt } from '../../src/domain/clock';
import { needsBackupNudge } from '../../src/domain/settings';
import { statusLabel, statusOf } from '../../src/domain/status';

const TODAY = '2027-03-27';
const contract = (expiryDate, state) => ({
  type: 'contract',
  expiryDate,
  nextDueDate: expiryDate,
  ...state,
});
const treatment = (nextDueDate, state) => ({
  type: 'treatment',
  date: '2027-01-01',
  nextDueDate,
  ...state,
});

test.each([
  ['overdue', '1 day overdue', treatment('2027-03-26')],
  ['due soon', 'Due today', treatment(TODAY)],
  ['due soon', 'Due in 30 days', treatment('2027-04-26')],
  ['scheduled', 'Scheduled', treatment('2027-04-27')],
  ['none', undefined, treatment(null)],
  ['superseded', 'Superseded', treatment(null, { supersededById: 'next' })],
  ['stopped', 'Reminder stopped', treatment('2027-01-02', { stoppedOn: TODAY })],
  ['expired', 'Expired 1 day ago', contract('2027-03-26')],
  ['expiring', 'Expiring, 60 days left', contract('2027-05-26')],
  ['active', 'Active', contract('2027-05-27')],
  ['renewed', 'Renewed', contract('2027-01-01', { supersededById: 'next' })],
  ['ended', 'Ended', contract('2027-01-01', { stoppedOn: TODAY })],
  ['unanswered', '12 days without reply', { type: 'notice', date: '2027-03-15' }],
  ['answered', 'Answered', { type: 'notice', date: '2027-03-15', replyDate: TODAY }],
])('%s reads "%s"', (status, text, record) => {
  expect([statusOf(record, TODAY), statusLabel(record, TODAY)?.text]).toEqual([status, text]);
});

test('a contract lasts to the end of its last day, local time', () => {
  const today = dayOf(timestampAt(Date.parse('2027-06-30T23:30-10:00'), 'Pacific/Honolulu'));
  expect(statusLabel(contract('2027-06-30'), today).text).toBe('Expiring, 0 days left');
});

test.each([
  [null, null, false],
  ['2027-02-25', null, false],
  ['2027-02-24', null, true],
  ['2026-01-01', '2027-02-25', false],
  ['2026-01-01', '2027-02-24', true],
])(
  'changes since %s, nudge dismissed %s: nudge is %s',
  (changedSince, backupNudgeDismissedOn, shown) => {
    expect(needsBackupNudge({ changedSince, backupNudgeDismissedOn }, TODAY)).toBe(shown);
  },
);

import { readPdf } from '../test/support/readPdf';
import { expect, test } from './support/fixtures';

const PLACES = [
  { timezoneId: 'America/Los_Angeles', locale: 'en-US', written: 'Jan 2, 2027' },
  { timezoneId: 'Pacific/Auckland', locale: 'en-NZ', written: '2 Jan 2027' },
];

for (const { written, ...place } of PLACES) {
  test.describe(place.timezoneId, () => {
    test.use(place);

    test('a picked day is the same in the form, list, PDF, CSV and calendar', async ({ app }) => {
      const shared = async button => (await app.receive(button)).buffer;
      await app.start({ premium: true });
      await app.addProperty();
      await app.fillRecord('Treatment', ['Kitchen', 'Ants', 'Annual'], { Date: '2027-01-02' });
      await expect(app.page.getByText(written)).toBeVisible();
      await app.save();
      await expect(app.text(`Treatment · ${written}`)).toBeVisible();

      await app.tap('More actions', 'Export PDF', 'Create PDF');
      expect(readPdf(await shared('Share')).text).toContain(written);
      await app.tap('Back', 'More actions', 'Export CSV', 'Create CSV');
      expect(String(await shared('Share'))).toContain('2027-01-02');
      await app.tap('Back', /^Ants/, 'Add to calendar');
      expect(String(await shared('Share calendar file'))).toContain('DTSTART;VALUE=DATE:20280102');
    });
  });
}

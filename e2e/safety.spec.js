import { expect, test } from './support/fixtures';

test('a crash in one screen shows a way back', async ({ app, page }) => {
  app.expectedErrors = /Broken for this test/;
  await app.startWithSample();
  await page.evaluate(() => {
    window.dev.platform.files.imageUri = () => {
      throw new Error('Broken for this test');
    };
  });
  await app.tap(/Ants.*overdue/);
  await expect(app.text('Something went wrong')).toBeVisible();
  await app.tap('Go back');
  await expect(app.button('Overdue: 1')).toBeVisible();
});

test('a second tab says that the app is already open, and opens once it is not', async ({
  app,
  page,
  context,
}) => {
  await app.startWithSample();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText(/open in another tab/)).toBeVisible();
  await page.close();
  await second.getByRole('button', { name: 'Try again' }).click();
  await expect(second.getByRole('button', { name: 'Overdue: 1' })).toBeVisible();
});

test('the Dashboard warns of paused apps and of old changes in no backup, until dismissed', async ({
  app,
  page,
}) => {
  await app.startWithSample();
  await expect(app.button('Dismiss')).toBeHidden();
  await app.setControls({ pausesUnusedApps: true, today: '2027-04-27' });
  await page.reload();
  await expect(app.text(/Android pauses apps/)).toBeVisible();
  await expect(app.text(/are in no backup/)).toBeVisible();

  for (const left of [1, 0]) {
    await app.tap('Dismiss');
    await expect(app.button('Dismiss')).toHaveCount(left);
  }
});

test('a share whose outcome is unknown counts as a backup only if the user says so', async ({
  app,
  page,
}) => {
  await app.startWithSample();
  await page.evaluate(() => void (window.dev.platform.documents.share = async () => null));
  await app.goTo('Settings');
  await app.tap(/^Backup and restore/, 'Create backup', 'Share', 'Not yet');
  await expect(app.text('Ready to save')).toBeVisible();
  await app.tap('Share', 'Yes, it was sent');
  await expect(app.text('Backup saved')).toBeVisible();
});

test('the second half of a double tap neither confirms nor saves', async ({ app, page }) => {
  const tapAtOnce = async name => {
    const { x, y, width, height } = await app.button(name).boundingBox();
    await page.mouse.click(x + width / 2, y + height / 2);
    await page.clock.resume();
  };
  const openAndStopTime = async name => {
    await app.button(name).hover();
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
    await app.button(name).click({ force: true });
  };
  await app.startWithSample();
  await app.tap(/Ants.*overdue/);

  await openAndStopTime('Delete');
  await app.sheet.waitFor();
  await tapAtOnce('Delete');
  await app.tap('Cancel');

  await openAndStopTime('Mark re-applied');
  await tapAtOnce('Save');
  await app.tap('Back');
  await expect(app.text(/days overdue/)).toBeVisible();
});

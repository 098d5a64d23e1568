const LOG = `Date,Property,Room,Pest,Product,Cost
1/15/2026,Sample cabin,Attic,Mice,Sample Bait,$40
6/20/2026,Sample cabin,Exterior,Wasps,Sample Spray,$15
last fall,Sample cabin,Attic,Mice,Sample Bait,$40`;

/** Visits the screens and sheets of the sample data, and calls `look(name)` at each. */
export async function tour(app, look) {
  const show = async (name, landmark) => {
    await app.text(landmark).first().waitFor();
    await look(name);
  };

  await app.page.goto('/');
  await show('disclaimer', 'Continue');
  await app.tap('Continue');
  await show('empty-dashboard', 'Overdue');
  await app.tap(/^Ad /);
  await show('upgrade', 'Unlock Premium');
  await app.tap('Close', 'Add your first property', 'Save');
  await show('property-form', 'Enter a name.');

  await app.startWithSample();
  await show('dashboard', 'Next due');
  await app.tap('Trends');
  await show('trends', 'Spending by year');
  await app.tap('Back', 'Search');
  await app.fill({ 'Search all properties': 'kitchen' });
  await show('search', 'Records');

  await app.goTo('Reminders');
  await show('reminders', 'Later');
  await app.tap('Add to calendar');
  await show('calendar', 'Share calendar file');
  await app.receive('Share calendar file');

  await app.goTo('Properties');
  await show('properties', '1 overdue');
  await app.openProperty();
  await show('timeline', 'Ants');
  await app.tap(/Ants.*overdue/);
  await show('treatment', 'Before and after');
  await app.tap(/^Before photo/);
  await show('photo-viewer', 'Trail behind the stove');
  await app.tap('Edit tag and caption');
  await show('photo-sheet', 'Caption');
  await app.tap('Done', 'Close', 'Back');
  await app.openTab('Contracts');
  await app.tap(/days left/);
  await show('contract', 'Follows');
  await app.tap('Delete');
  await show('confirmation', 'Cancel');
  await app.tap('Cancel', 'Back');
  await app.openTab('Rooms');
  await show('rooms', 'Attic');
  await app.tap('Add record');
  await show('add-menu', 'Inspection');
  await app.tap('Close');
  for (const kind of ['Treatment', 'Sighting', 'Contract', 'Inspection', 'Notice']) {
    await app.tap('Add record', kind);
    await show(`${kind.toLowerCase()}-form`, 'More details');
    await app.tap('More details', 'Save');
    await show(`${kind.toLowerCase()}-form-errors`, /^(Choose|Enter) .*\.$/);
    await app.tap('Back');
  }

  await app.openProperty('Sample apartment');
  await app.tap(/without reply/);
  await show('notice', 'Add reply');

  await app.goTo('Settings');
  await show('settings', 'Preferences');
  await app.tap(/^Currency/);
  await show('currencies', /Euro/);
  await app.tap('Close', 'Delete all data');
  await show('delete-all', 'Back up first');

  await app.tap('Back up first');
  await show('backup', 'Create backup');
  await app.tap('Create backup');
  await show('backup-ready', 'Share');
  const backup = await app.receive('Save');
  await app.tap('Back', /^Backup and restore/);
  await app.pick('Restore from a file', backup);
  await show('restore', 'Replace and restore');
  await app.tap('Cancel');

  await app.goTo('Settings');
  await app.tap('Export CSV', 'Create CSV');
  await show('export', 'Share');
  await app.tap('Back', 'Import spreadsheet');
  await show('import', 'Choose file');
  await app.pick('Choose file', {
    name: 'log.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(LOG),
  });
  await show('import-columns', 'Preview');
  await app.tap('Preview');
  await show('import-preview', 'Import 2 records');
  await app.tap('Import 2 records');
  await show('import-done', '2 records imported');

  await app.openProperty();
  await app.tap('More actions', 'Export PDF');
  await show('report', 'Termites');
  await app.tap('Create PDF');
  await show('report-ready', 'Share');
}

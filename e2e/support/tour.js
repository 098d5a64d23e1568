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
  await app.tap('Close');
}

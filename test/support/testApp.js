import { createContext } from '../../src/actions/context';
import { currentDay, currentSettings, currentTime } from '../../src/actions/current';
import { launch } from '../../src/actions/launch';
import { pickPhotos } from '../../src/actions/photos';
import { saveProperty } from '../../src/actions/properties';
import { saveRecord } from '../../src/actions/saveRecord';
import { changeSettings } from '../../src/actions/settings';
import { findRecord, listRecords } from '../../src/db/records';
import { listRooms } from '../../src/db/rooms';
import { propertyForm } from '../../src/domain/property';
import { KINDS } from '../../src/domain/records';
import { statusOf } from '../../src/domain/status';
import { testPhone } from './testPhone';

const REQUIRED_FIELDS = {
  treatment: { rooms: ['Kitchen'], pestType: 'Ants' },
  sighting: { rooms: ['Kitchen'], pestType: 'Ants' },
  contract: { company: 'Sample Pest Co.', expiryDate: '2027-12-31' },
  inspection: { rooms: ['Whole property'], pestType: 'Termites', finding: 'nothing' },
  notice: { recipient: 'Landlord', method: 'email' },
};

/** The form's interval: `every('monthly')` or `every(14, 'days')`. */
export const every = (kindOrCount, unit) =>
  unit
    ? { kind: 'custom', count: String(kindOrCount), unit }
    : { kind: kindOrCount, count: '', unit: 'months' };

/**
 * Launches the app's actions on a new phone, or on `options.phone`. The result is the actions'
 * context, with shorthands for what a user would do through the forms.
 */
export async function startApp({ premium = true, ...options } = {}) {
  const phone = options.phone ?? testPhone(options);
  const context = createContext(phone.services);
  const opening = await launch(context);
  if (premium && opening === 'created') await changeSettings(context, { isPremium: true });
  const { device, storage } = context;

  const app = {
    ...context,
    phone,
    opening,
    /** Where records go unless they name a `propertyId`: the property added last. */
    propertyId: undefined,

    async idle() {
      await context.exclusively(() => {});
      await context.alerts.settled();
    },

    async relaunch() {
      await app.idle();
      await storage.close();
      return Object.assign(await startApp({ phone }), { propertyId: app.propertyId });
    },

    async addProperty(name = 'Sample house', fields = {}) {
      const id = device.newId();
      const outcome = await saveProperty(app, id, { ...propertyForm(), name, ...fields });
      expect(outcome).toEqual({ status: 'saved' });
      return (app.propertyId = id);
    },

    /** Fills in a blank form and presses Save. `fields.rooms` takes names. */
    async save(type, fields = {}, request = {}) {
      const propertyId = fields.propertyId ?? app.propertyId ?? (await app.addProperty());
      const { rooms, ...typed } = { ...REQUIRED_FIELDS[type], ...fields };
      const known = await listRooms(storage.db, propertyId);
      const roomIds = rooms?.map(name => known.find(room => room.name === name).id);
      const blank = KINDS[type].blankForm(await app.formDefaults());
      const form = { ...blank, propertyId, photos: [], ...(roomIds && { roomIds }), ...typed };
      const id = request.id ?? device.newId();
      return { id, ...(await saveRecord(app, { id, type, form, ...request })) };
    },

    /** `save` that answers every question, must succeed, and gives the stored record. */
    async add(type, fields, request) {
      const answers = { plannedConfirmed: true, supersedes: [], ...request };
      const { id, ...outcome } = await app.save(type, fields, answers);
      expect(outcome).toEqual({ status: 'saved' });
      return app.record(id);
    },

    /** Opens a record's form, changes `fields` and presses Save. */
    async edit(id, fields, request = {}) {
      const record = await app.record(id);
      const { type, propertyId, photos } = record;
      const filled = KINDS[type].toForm(record, await app.formDefaults());
      const form = { ...filled, propertyId, photos, ...fields };
      return saveRecord(app, { id, type, form, ...request });
    },

    /** Picks images with these contents, for a form's `photos`. */
    async pick(...contents) {
      phone.gallery = contents;
      return (await pickPhotos(app, { source: 'gallery', tag: 'evidence', limit: 10 })).photos;
    },

    async formDefaults() {
      const { currency } = await app.settings();
      const { decimalSeparator } = phone.locale;
      return { now: currentTime(device), currency, decimalSeparator };
    },

    settings: () => currentSettings(storage.db, device),
    record: id => findRecord(storage.db, id),
    records: (filter = {}) => listRecords(storage.db, filter, -1),
    status: async id => statusOf(await app.record(id), currentDay(device)),
    photoFiles: () => context.files.list('data/photos'),

    async pendingAlerts() {
      await app.idle();
      return context.notifications.pending();
    },
  };
  await app.idle();
  return app;
}

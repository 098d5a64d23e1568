import { listPhotoIds } from '../db/photos';
import { findProperty, insertProperties, removeProperty, updateProperty } from '../db/properties';
import { insertRooms } from '../db/rooms';
import { validate } from '../domain/fields';
import { propertySchema, type PropertyForm } from '../domain/property';
import { defaultRooms } from '../domain/room';
import {
  changeData,
  changeWithinLimits,
  type Invalid,
  type LimitReached,
  type Saved,
} from './changeData';
import { removePhotoFiles } from './cleanUp';
import type { Context } from './context';
import { currentTime } from './current';

/** Creates the property with the default rooms, or edits it if `id` exists. */
export async function saveProperty(
  context: Context,
  id: string,
  form: PropertyForm,
): Promise<Saved | Invalid | LimitReached> {
  const content = validate(propertySchema, form);
  if (!content.ok) return { status: 'invalid', errors: content.errors };
  const now = currentTime(context.device);
  return changeWithinLimits(context, async tx => {
    const existing = await findProperty(tx, id);
    if (existing) return updateProperty(tx, { ...existing, ...content.value, updatedAt: now });
    await insertProperties(tx, [{ id, ...content.value, createdAt: now, updatedAt: now }]);
    await insertRooms(
      tx,
      defaultRooms(id, () => context.device.newId()),
    );
  });
}

export async function deleteProperty(context: Context, id: string): Promise<void> {
  const photoIds = await changeData(context, async tx => {
    const ids = await listPhotoIds(tx, id);
    await removeProperty(tx, id);
    return ids;
  });
  await removePhotoFiles(context, photoIds);
}

import type { Db } from './schema';

/** Of one property, or of all. */
export async function listPhotoIds(db: Db, propertyId?: string): Promise<string[]> {
  let query = db.selectFrom('photo').select('id');
  if (propertyId) {
    const entries = db.selectFrom('entry').select('id').where('propertyId', '=', propertyId);
    query = query.where('entryId', 'in', entries);
  }
  return (await query.execute()).map(row => row.id);
}

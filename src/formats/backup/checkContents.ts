import type { Timestamp } from '../../domain/clock';
import type { Inventory } from '../../domain/inventory';
import type { Job } from '../../domain/progress';
import type { Property } from '../../domain/property';
import type { LogRecord, RecordCounts } from '../../domain/records';
import type { Room } from '../../domain/room';
import type { Files } from '../../ports/files';
import { backupPhotoPath, SETTINGS_FILE, type BackupFolder } from './layout';
import { BackupProblem } from './problems';
import { forEachPart, readSettings } from './read';
import { checkShape, PART_SCHEMAS, settingsSchema } from './schemas';

export interface BackupSummary extends Inventory {
  createdAt: Timestamp;
  /** Not among `photos`: their files were already gone when the backup was made. */
  missingPhotos: number;
}

export interface Contents {
  summary: BackupSummary;
  /** Of every photo that a record names. */
  photoIds: string[];
}

function demand(holds: boolean, otherwise: string): void {
  if (!holds) throw new BackupProblem('illFormed', otherwise);
}

/** Collects ids, to see that none is used twice and that every link leads somewhere. */
class Census {
  readonly propertyIds = new Set<string>();
  readonly photoIds = new Set<string>();
  readonly recordCounts: RecordCounts = {};
  private readonly propertyIdByRoom = new Map<string, string>();
  private readonly recordIds = new Set<string>();
  private readonly successorIds = new Set<string>();

  readonly addProperty = ({ id }: Property): void => {
    demand(!this.propertyIds.has(id), 'two properties have the same id');
    this.propertyIds.add(id);
  };

  readonly addRoom = ({ id, propertyId }: Room): void => {
    demand(!this.propertyIdByRoom.has(id), 'two rooms have the same id');
    demand(this.propertyIds.has(propertyId), 'the property of a room is missing');
    this.propertyIdByRoom.set(id, propertyId);
  };

  readonly addRecord = (record: LogRecord): void => {
    const { id, type, propertyId, roomIds, photos } = record;
    demand(!this.recordIds.has(id), 'two records have the same id');
    demand(this.propertyIds.has(propertyId), 'the property of a record is missing');
    demand(
      roomIds.every(roomId => this.propertyIdByRoom.get(roomId) === propertyId),
      'a record names a room that its property does not have',
    );
    this.recordIds.add(id);
    this.recordCounts[type] = (this.recordCounts[type] ?? 0) + 1;
    if (record.supersededById) this.successorIds.add(record.supersededById);
    if (record.plannedSuccessorId) this.successorIds.add(record.plannedSuccessorId);
    for (const photo of photos) {
      demand(!this.photoIds.has(photo.id), 'two photos have the same id');
      this.photoIds.add(photo.id);
    }
  };

  checkSuccessors(): void {
    demand(
      [...this.successorIds].every(id => this.recordIds.has(id)),
      'the successor of a record is missing',
    );
  }
}

/** Throws unless all of the backup's data can be restored. */
export async function checkContents(
  files: Files,
  backup: BackupFolder,
  job: Job,
): Promise<Contents> {
  const { createdAt, files: hashes } = backup.manifest;
  demand(SETTINGS_FILE in hashes, `${SETTINGS_FILE} is missing`);
  checkShape(settingsSchema, await readSettings(files, backup), SETTINGS_FILE);

  const census = new Census();
  await forEachPart(files, backup, job, {
    properties(properties, path) {
      checkShape(PART_SCHEMAS.properties, properties, path);
      properties.forEach(census.addProperty);
    },
    rooms(rooms, path) {
      checkShape(PART_SCHEMAS.rooms, rooms, path);
      rooms.forEach(census.addRoom);
    },
    records(records, path) {
      checkShape(PART_SCHEMAS.records, records, path);
      records.forEach(census.addRecord);
    },
  });
  census.checkSuccessors();

  const photoIds = [...census.photoIds];
  const photos = photoIds.filter(id => backupPhotoPath(id, 'full') in hashes).length;
  const summary = {
    createdAt,
    properties: census.propertyIds.size,
    records: census.recordCounts,
    photos,
    missingPhotos: photoIds.length - photos,
  };
  return { summary, photoIds };
}

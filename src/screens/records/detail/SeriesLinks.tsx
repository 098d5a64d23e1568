import { findRecords, listPredecessors } from '../../../db/records';
import type { NamedRecord } from '../../../domain/records';
import { useLiveQuery } from '../../../stores/useLiveQuery';
import { RecordSection } from '../RecordSection';

export function Successor({ record }: { record: NamedRecord }) {
  const id = record.supersededById ?? record.plannedSuccessorId;
  const records = useLiveQuery(db => findRecords(db, id ? [id] : []), [id]);
  return <RecordSection title="Followed by" records={records} />;
}

export function Predecessors({ record: { id } }: { record: NamedRecord }) {
  const records = useLiveQuery(db => listPredecessors(db, id), [id]);
  return <RecordSection title="Follows" records={records} />;
}

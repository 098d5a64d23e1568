import { findRecords, listPredecessors } from '../../../db/records';
import type { NamedRecord } from '../../../domain/records';
import { useLiveQuery } from '../../../stores/useLiveQuery';
import { RowGroup, Section } from '../../../ui/Card';
import { RecordRow } from '../RecordRow';

/** The records just after and just before this one in its series. */
export function SeriesLinks({ record }: { record: NamedRecord }) {
  const { id } = record;
  const successorId = record.supersededById ?? record.plannedSuccessorId;
  const sections = useLiveQuery(
    async db => [
      { title: 'Followed by', records: successorId ? await findRecords(db, [successorId]) : [] },
      { title: 'Follows', records: await listPredecessors(db, id) },
    ],
    [id, successorId],
  );
  return sections
    ?.filter(({ records }) => records.length > 0)
    .map(({ title, records }) => (
      <Section key={title} title={title}>
        <RowGroup>
          {records.map(linked => (
            <RecordRow key={linked.id} record={linked} />
          ))}
        </RowGroup>
      </Section>
    ));
}

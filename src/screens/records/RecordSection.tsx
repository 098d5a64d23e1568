import type { ComponentProps, ReactNode } from 'react';
import type { NamedRecord } from '../../domain/records';
import { RowGroup, Section } from '../../ui/Card';
import { RecordRow } from './RecordRow';

interface Props extends Omit<ComponentProps<typeof RecordRow>, 'record'> {
  title: string;
  action?: ReactNode;
  records: NamedRecord[] | undefined;
}

/** A few records under a title. Without records it shows nothing. */
export function RecordSection({ title, action, records, ...rowOptions }: Props) {
  if (!records?.length) return null;
  return (
    <Section title={title} action={action}>
      <RowGroup>
        {records.map(record => (
          <RecordRow key={record.id} record={record} {...rowOptions} />
        ))}
      </RowGroup>
    </Section>
  );
}

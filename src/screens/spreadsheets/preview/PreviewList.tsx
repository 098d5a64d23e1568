import type { ReactNode } from 'react';
import { describeOrigin, type RowMessage } from '../../../domain/importing/incoming';
import type { NamedRecord } from '../../../domain/records';
import { GroupedList } from '../../../ui/GroupedList';
import { RowFrame } from '../../../ui/Row';
import { Hint, Text } from '../../../ui/Text';
import { NewRecordRow } from './NewRecordRow';

type Item = NamedRecord | { id: string; group: string; row: RowMessage };

export const messageItems = (group: string, rows: RowMessage[]): Item[] =>
  rows.map((row, index) => ({ id: `${group} ${index}`, group, row }));

function MessageRow({ row }: { row: RowMessage }) {
  return (
    <RowFrame>
      <Text variant="strong">{describeOrigin(row)}</Text>
      <Text variant="secondary">{row.message}</Text>
      {row.text ? (
        <Text variant="caption" color="muted" numberOfLines={1}>
          {row.text}
        </Text>
      ) : null}
    </RowFrame>
  );
}

interface Props {
  items: Item[] | undefined;
  header: ReactNode;
  whenEmpty?: string;
}

export function PreviewList({ items, header, whenEmpty }: Props) {
  return (
    <GroupedList
      items={items}
      header={header}
      groupTitleOf={item => ('row' in item ? item.group : '')}
      renderRow={item =>
        'row' in item ? <MessageRow row={item.row} /> : <NewRecordRow record={item} />
      }
      empty={<Hint centered>{whenEmpty}</Hint>}
    />
  );
}

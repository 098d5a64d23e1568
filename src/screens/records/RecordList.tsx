import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { listRecords, type RecordFilter } from '../../db/records';
import { formatMonth } from '../../domain/dateFormat';
import { KINDS } from '../../domain/records';
import { usePagedQuery } from '../../stores/useLiveQuery';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList } from '../../ui/GroupedList';
import { KIND_LOOKS } from './kindLooks';
import { RecordRow } from './RecordRow';

/** A property's records by month, newest first, under `children`. */
export function RecordList(props: RecordFilter & { children?: ReactNode }) {
  const { propertyId, type, roomId, pestType, children } = props;
  const records = usePagedQuery(
    (db, limit) => listRecords(db, { propertyId, type, roomId, pestType }, limit),
    [propertyId, type, roomId, pestType],
  );
  const things = type ? KINDS[type].plural.toLowerCase() : 'records';
  const isNarrowed = Boolean(roomId ?? pestType);
  return (
    <GroupedList
      {...records}
      header={children}
      groupTitleOf={record => formatMonth(record.date)}
      renderRow={record => <RecordRow record={record} />}
      empty={
        <EmptyState
          icon={type ? KIND_LOOKS[type].icon : History}
          title={isNarrowed ? `No matching ${things}` : `No ${things} yet`}
          message={isNarrowed ? 'Choose another room or pest.' : 'Tap + to add the first one.'}
        />
      }
    />
  );
}

/**
 * The statements that lead to each schema version, starting with version 1. A released migration
 * never changes. Each string is one statement, because the phone's driver ignores any after it.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `create table settings (key text primary key, value text not null) strict, without rowid`,

    `create table draft (id text primary key, json text not null) strict`,

    `create table property (
      id text primary key,
      name text not null,
      type text not null,
      addressText text,
      notes text,
      createdAt text not null,
      updatedAt text not null,
      sortKey text not null,
      searchText text not null
    ) strict`,
    `create index propertyByName on property (sortKey)`,

    `create table room (
      id text primary key,
      propertyId text not null references property (id) on delete cascade,
      name text not null,
      isDefault integer not null,
      sortOrder integer not null,
      searchText text not null
    ) strict`,
    `create index roomByProperty on room (propertyId, sortOrder)`,

    `create table entry (
      seq integer primary key,
      id text not null unique,
      type text not null,
      propertyId text not null references property (id) on delete cascade,
      date text not null,
      pestType text collate nocase,
      costCents integer,
      currency text,
      nextDueDate text,
      supersededById text references entry (id) on delete set null deferrable initially deferred,
      plannedSuccessorId text references entry (id) on delete set null deferrable initially deferred,
      stoppedOn text,
      planned integer not null,
      openDueDate text generated always as (
        case when supersededById is null and stoppedOn is null then nextDueDate end
      ) stored,
      createdAt text not null,
      updatedAt text not null,
      searchText text not null,
      details text not null,
      check ((costCents is null) = (currency is null))
    ) strict`,
    `create index entryByDate on entry (propertyId, date)`,
    `create index entryByType on entry (propertyId, type, date)`,
    `create index entryActivity on entry (type, date, planned, pestType)`,
    `create index entrySpending on entry (propertyId, pestType, substr(date, 1, 4), currency, costCents)
      where costCents is not null and planned = 0`,
    `create index entryByDueDate on entry (openDueDate, type, propertyId)
      where openDueDate is not null`,
    `create index entryByTypeAndDueDate on entry (type, openDueDate) where openDueDate is not null`,
    `create index entryByPropertyAndDueDate on entry (propertyId, openDueDate, type)
      where openDueDate is not null`,
    `create index entryPlanned on entry (date) where planned = 1`,
    `create index entryBySuccessor on entry (supersededById) where supersededById is not null`,
    `create index entryByPlannedSuccessor on entry (plannedSuccessorId)
      where plannedSuccessorId is not null`,

    `create table entryRoom (
      entryId text not null references entry (id) on delete cascade,
      position integer not null,
      roomId text not null references room (id),
      primary key (entryId, position)
    ) strict, without rowid`,
    `create index entryRoomByRoom on entryRoom (roomId)`,

    `create table photo (
      id text primary key,
      entryId text not null references entry (id) on delete cascade,
      position integer not null,
      tag text not null,
      caption text,
      source text not null,
      takenAt text not null,
      width integer not null,
      height integer not null
    ) strict`,
    `create index photoByEntry on photo (entryId, position)`,
  ],
];

import { MIGRATIONS } from '../../src/db/migrations';

/** What a later version of the app might bring: a new column, then a rebuilt table. */
export const LATER_MIGRATIONS = [
  ...MIGRATIONS,
  ['alter table room add column floor integer', 'update room set floor = sortOrder'],
  [
    'create table rebuilt as select * from property',
    'drop table property',
    'alter table rebuilt rename to property',
    'create unique index propertyById on property (id)',
  ],
];

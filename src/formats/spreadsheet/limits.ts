export const MEGABYTE = 1_000_000;

export const IMPORT_LIMITS = {
  megabytes: 30,
  /** An .xlsx file is a zip, and is far larger once unpacked. */
  unpackedMegabytes: 100,
  rows: 60_000,
  columns: 200,
};

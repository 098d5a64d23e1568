export const MAX_GIGABYTES = 32;
export const MAX_FILES = 200_000;

/** A JSON file is read whole, so this bounds the memory that a backup can ask for. */
export const MAX_JSON_MEGABYTES = 64;

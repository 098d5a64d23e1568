/** What typed text means, or what to tell the person who typed it. */
export type Parsed<Value> = { ok: true; value: Value } | { ok: false; message: string };

export const parsed = <Value>(value: Value): Parsed<Value> => ({ ok: true, value });
export const refused = (message: string): Parsed<never> => ({ ok: false, message });

export const APP_NAME = 'Pest Treatment Log';

export const NON_GOVERNMENT_NOTICE =
  `${APP_NAME} is an independent record-keeping tool. It has no government affiliation. ` +
  'EPA registration numbers are stored exactly as entered and are never looked up or verified.';

export const RECORD_TOOL_NOTICE =
  'This is a record tool only. Always follow product labels and consult a licensed professional.';

export interface Locale {
  /** BCP 47, such as `en-US`. */
  languageTag: string;
  /** ISO 3166, such as `US`. */
  country: string;
  /** ISO 4217, such as `USD`. */
  currency: string;
  decimalSeparator: '.' | ',';
  /** IANA, such as `America/Chicago`. */
  timeZone: string;
  uses24HourClock: boolean;
}

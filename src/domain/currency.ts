import { joined } from './text';

// Stored amounts depend on these digit counts, so they are fixed here (from ISO 4217) and not
// taken from Intl, whose answers differ between system versions.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function currencyDecimals(currency: string): number {
  if (NO_DECIMALS.includes(currency)) return 0;
  return THREE_DECIMALS.includes(currency) ? 3 : 2;
}

/** Offered in Settings, beside the device's own currency. */
export const CURRENCY_NAMES: Record<string, string> = {
  USD: 'US dollar',
  EUR: 'Euro',
  GBP: 'British pound',
  CAD: 'Canadian dollar',
  AUD: 'Australian dollar',
  ARS: 'Argentine peso',
  BRL: 'Brazilian real',
  CLP: 'Chilean peso',
  CNY: 'Chinese yuan',
  COP: 'Colombian peso',
  CZK: 'Czech koruna',
  DKK: 'Danish krone',
  HKD: 'Hong Kong dollar',
  HUF: 'Hungarian forint',
  INR: 'Indian rupee',
  IDR: 'Indonesian rupiah',
  ILS: 'Israeli shekel',
  JPY: 'Japanese yen',
  KWD: 'Kuwaiti dinar',
  MYR: 'Malaysian ringgit',
  MXN: 'Mexican peso',
  NZD: 'New Zealand dollar',
  NGN: 'Nigerian naira',
  NOK: 'Norwegian krone',
  PHP: 'Philippine peso',
  PLN: 'Polish złoty',
  RUB: 'Russian ruble',
  SAR: 'Saudi riyal',
  SGD: 'Singapore dollar',
  ZAR: 'South African rand',
  KRW: 'South Korean won',
  SEK: 'Swedish krona',
  CHF: 'Swiss franc',
  TWD: 'Taiwan dollar',
  THB: 'Thai baht',
  TRY: 'Turkish lira',
  AED: 'UAE dirham',
  UAH: 'Ukrainian hryvnia',
  VND: 'Vietnamese dong',
};

/** For choosing one from a list. `first` is offered even if it has no name here. */
export function currencyOptions(first: string) {
  const codes = new Set([first, ...Object.keys(CURRENCY_NAMES)]);
  return [...codes].map(code => ({ value: code, label: joined([code, CURRENCY_NAMES[code]]) }));
}

const DOLLARS = ['USD', 'CAD', 'AUD', 'NZD', 'MXN', 'SGD', 'HKD', 'TWD', 'ARS', 'CLP', 'COP'];

/** The currencies that share each sign, the likeliest first. */
const SIGNS: Record<string, string[]> = {
  $: DOLLARS,
  DOLLARS,
  US$: ['USD'],
  C$: ['CAD'],
  CA$: ['CAD'],
  A$: ['AUD'],
  AU$: ['AUD'],
  NZ$: ['NZD'],
  MX$: ['MXN'],
  HK$: ['HKD'],
  R$: ['BRL'],
  '€': ['EUR'],
  EURO: ['EUR'],
  EUROS: ['EUR'],
  '£': ['GBP'],
  '¥': ['JPY', 'CNY'],
  円: ['JPY'],
  YEN: ['JPY'],
  '₹': ['INR'],
  '₩': ['KRW'],
  '₽': ['RUB'],
  '₴': ['UAH'],
  '₺': ['TRY'],
  '₪': ['ILS'],
  '₱': ['PHP'],
  '₫': ['VND'],
  '₦': ['NGN'],
  '฿': ['THB'],
  ZŁ: ['PLN'],
  KČ: ['CZK'],
};

/** Reads a sign or a code. `$` means the `usual` currency if that is one of the dollars. */
export function currencyOf(sign: string, usual: string): string | undefined {
  const key = sign.normalize('NFKC').toUpperCase();
  if (key === usual || key in CURRENCY_NAMES) return key;
  const candidates = SIGNS[key];
  return candidates?.includes(usual) ? usual : candidates?.[0];
}

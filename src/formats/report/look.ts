import type { Weight } from './layout/fontFiles';

// Every length is in points.

export const PAPERS = {
  letter: { width: 612, height: 792 },
  a4: { width: 595.28, height: 841.89 },
};
export type Paper = (typeof PAPERS)[keyof typeof PAPERS];

const LETTER_COUNTRIES = 'US PR GU VI AS MP CA MX BZ CR GT NI PA SV CL CO VE PH'.split(' ');

export const paperOf = (country: string): Paper =>
  LETTER_COUNTRIES.includes(country) ? PAPERS.letter : PAPERS.a4;

export const SPACE = {
  sideMargin: 44,
  endMargin: 34,
  beforeSection: 26,
  beforeBlock: 14,
  afterHeading: 5,
  cell: 4,
  belowCells: 2,
  panel: 10,
  besidePhoto: 8,
};

// Plain black and grays print sharpest. They are also the shortest to write, on every row.
export const COLORS = {
  text: '#000000',
  muted: '#666666',
  accent: '#1B5E43',
  danger: '#B3261E',
  warning: '#855400',
  rule: '#CCCCCC',
  neutralTint: '#F0F2EE',
  warningTint: '#FCF0D5',
};

export interface TextStyle {
  size: number;
  lineHeight: number;
  weight: Weight;
  color: string;
}

const body: TextStyle = { size: 8.5, lineHeight: 12, weight: 'regular', color: COLORS.text };
const strong: TextStyle = { ...body, weight: 'bold' };
const small: TextStyle = { ...body, size: 7.5, color: COLORS.muted };

export const STYLES = {
  title: { ...strong, size: 26, lineHeight: 34 },
  subtitle: { ...small, size: 11, lineHeight: 17 },
  section: { ...strong, size: 14, lineHeight: 20, color: COLORS.accent },
  heading: { ...strong, size: 10.5, lineHeight: 15 },
  body,
  strong,
  small,
  label: { ...small, weight: 'bold' },
  // One for each tone of a status.
  danger: { ...strong, color: COLORS.danger },
  warning: { ...strong, color: COLORS.warning },
  good: { ...strong, color: COLORS.accent },
  neutral: { ...body, color: COLORS.muted },
} satisfies Record<string, TextStyle>;

export type StyleName = keyof typeof STYLES;

export interface FontFile {
  fileName: string;
  /** The characters it may have. The font script keeps only these, and only these make it load. */
  range: RegExp;
}

const ALPHABETS = /[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}\p{sc=Inherited}]/u;

export const TEXT_FONTS = {
  regular: { fileName: 'NotoSans-Regular.ttf', range: ALPHABETS },
  bold: { fileName: 'NotoSans-SemiBold.ttf', range: ALPHABETS },
} satisfies Record<string, FontFile>;

export type Weight = keyof typeof TEXT_FONTS;

/** In the order they are tried. Each has one weight. */
export const FALLBACK_FONTS = {
  emoji: { fileName: 'NotoEmoji-Regular.ttf', range: /[\p{Emoji}\p{Emoji_Component}]/u },
  math: { fileName: 'NotoSansMath-Regular.ttf', range: /[\u2190-\u22ff]/u },
  symbols: { fileName: 'NotoSansSymbols-Regular.ttf', range: /[\u2160-\u218f\u2300-\u27bf]/u },
  shapes: { fileName: 'NotoSansSymbols2-Regular.ttf', range: /[\u2300-\u27bf\u2b00-\u2bff]/u },
  korean: { fileName: 'NotoSansKR-Regular.ttf', range: /[\u3131-\u318e\uac00-\ud7a3]/u },
  chineseAndJapanese: {
    fileName: 'NotoSansSC-Regular.ttf',
    range: /[\u2500-\u259f\u3000-\u312f\u31f0-\u33ff\u4e00-\u9fff\uf900-\ufaff\uff00-\uffef]/u,
  },
} satisfies Record<string, FontFile>;

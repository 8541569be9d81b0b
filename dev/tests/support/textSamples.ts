export interface TextLimits {
  maxLength: number;
  isRequired: boolean;
}

interface TextSample {
  name: string;
  text: string;
  /** Null if the field must refuse `text`. */
  expectedText: string | null;
}

const MARKUP = '<b>{{a}}</b> $t(a) &lt; \'"\\';

/** Returns what a user can type into a field, with what the field must store for it. */
export function listTextSamples({ maxLength, isRequired }: TextLimits): TextSample[] {
  const hangul = '복'.repeat(maxLength);
  // An emoji is two UTF-16 units.
  const emoji = '🥊'.repeat(maxLength / 2);
  return [
    { name: 'emoji at the limit', text: emoji, expectedText: emoji },
    { name: 'emoji one unit over the limit', text: `${emoji}a`, expectedText: null },
    { name: 'decomposed Hangul at the limit', text: hangul.normalize('NFD'), expectedText: hangul },
    { name: 'Hangul one over the limit', text: `${hangul}복`, expectedText: null },
    { name: 'only spaces', text: ' \n\u3000', expectedText: isRequired ? null : '' },
    { name: 'markup', text: MARKUP, expectedText: MARKUP },
    ...(isRequired
      ? [{ name: 'only invisible characters', text: '\u3164\u200b', expectedText: null }]
      : []),
  ];
}

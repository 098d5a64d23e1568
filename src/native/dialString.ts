const KEYPAD = '22233344455566677778889999';
const SPELLED_NUMBER = /\b\d{3}\)?[-. ][A-Z\d-]*[A-Z][A-Z\d-]*$/;

const keyOf = (letter: string) => KEYPAD.charAt(letter.charCodeAt(0) - 'A'.charCodeAt(0));

/** A number as people write it, in the characters that a `tel:` link allows. A comma is a pause. */
export function dialString(phoneNumber: string): string {
  return phoneNumber
    .trim()
    .replace(/(\d)[\s,]*(?:extension|ext|x|#)[.:\s]*(?=\d)/i, '$1,')
    .replace(SPELLED_NUMBER, spelled => spelled.replace(/[A-Z]/g, keyOf))
    .replace(/[^\d+,]/g, '');
}

const SEPARATOR_PATTERN = /[\s\p{Cf}\p{Pd}()./]/gu;
const DIALLABLE_PATTERN = /^\+?\d{3,15}$/;

/** Returns the digits to dial, or null when `text` is not a phone number. */
export function parsePhoneNumber(text: string): string | null {
  // In "+44 (0)20 …" the bracketed trunk prefix is not dialled.
  const withoutTrunkPrefix = text.includes('+') ? text.replace('(0)', '') : text;
  const digits = withoutTrunkPrefix.replace(SEPARATOR_PATTERN, '');
  return DIALLABLE_PATTERN.test(digits) ? digits : null;
}

import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

// The phone entry installs this global with react-native-get-random-values.
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const RECOVERY_CODE_LENGTH = 20;
const RECOVERY_CODE_PATTERN = new RegExp(`^[${CROCKFORD_ALPHABET}]{${RECOVERY_CODE_LENGTH}}$`);

export const deviceIdentitySchema = z.object({
  installId: z.string(),
  /** The bearer token of the install. */
  recoveryCode: z.string().regex(RECOVERY_CODE_PATTERN),
});
export type DeviceIdentity = z.infer<typeof deviceIdentitySchema>;

export function createDeviceIdentity(): DeviceIdentity {
  // 256 is a multiple of the alphabet's length, so every character is equally likely.
  const characters = Array.from(
    crypto.getRandomValues(new Uint8Array(RECOVERY_CODE_LENGTH)),
    (byte) => CROCKFORD_ALPHABET.charAt(byte % CROCKFORD_ALPHABET.length),
  );
  return { installId: createUuid(), recoveryCode: characters.join('') };
}

/**
 * Accepts any case, spaces, dashes, O for 0, I or L for 1, and a label that ends in a colon, as in
 * a pasted share message. Returns null for an invalid code.
 */
export function parseRecoveryCode(text: string): string | null {
  const code = text
    .slice(text.lastIndexOf(':') + 1)
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return RECOVERY_CODE_PATTERN.test(code) ? code : null;
}

/** "7K4M 0B1D XW3E 55TR 92QX". */
export function formatRecoveryCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1 ');
}

/** "7K4M ···· ···· ···· 92QX". */
export function maskRecoveryCode(code: string): string {
  return formatRecoveryCode(code.slice(0, 4).padEnd(code.length - 4, '·') + code.slice(-4));
}

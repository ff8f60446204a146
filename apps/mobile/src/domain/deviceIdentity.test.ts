import {
  createDeviceIdentity,
  formatRecoveryCode,
  maskRecoveryCode,
  parseRecoveryCode,
} from './deviceIdentity';

const CODE = '7K4M0B1DXW3E55TR92QX';

it('generates a different valid code each time', () => {
  const codes = Array.from({ length: 100 }, () => createDeviceIdentity().recoveryCode);

  expect(codes.map(parseRecoveryCode)).toEqual(codes);
  expect(new Set(codes).size).toBe(100);
});

it.each([
  '7K4M 0B1D XW3E 55TR 92QX',
  ' 7k4m-0b1d-xw3e-55tr-92qx\n',
  '7K4M–OBID–XW3E–55TR–92QX',
  '7k4mobldxw3e55tr92qx',
  'My Tenmoons photo recovery code: 7K4M 0B1D XW3E 55TR 92QX',
])('parses %j', (text) => {
  expect(parseRecoveryCode(text)).toBe(CODE);
});

it.each(['', CODE.slice(1), `${CODE}A`, `U${CODE.slice(1)}`])('refuses %j', (text) => {
  expect(parseRecoveryCode(text)).toBeNull();
});

it('formats a code in groups of four', () => {
  expect(formatRecoveryCode(CODE)).toBe('7K4M 0B1D XW3E 55TR 92QX');
});

it('masks all but the first and last group', () => {
  expect(maskRecoveryCode(CODE)).toBe('7K4M ···· ···· ···· 92QX');
});

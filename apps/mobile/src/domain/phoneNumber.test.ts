import { parsePhoneNumber } from './phoneNumber';

test.each([
  ['020 7946 0000', '02079460000'],
  ['(202) 555-0100', '2025550100'],
  ['+44 (0)20 7946 0000', '+442079460000'],
  ['\u202A+1 202\u2011555\u20110100\u202C', '+12025550100'],
  ['111', '111'],
])('"%s" dials %s', (text, expectedDigits) => {
  expect(parsePhoneNumber(text)).toBe(expectedDigits);
});

test.each(['ward 4', '12', '020+7946', '020 7946 0000 ext 12'])('"%s" is refused', (text) => {
  expect(parsePhoneNumber(text)).toBeNull();
});

import { countCaptionCharacters, normalizeCaption } from './photo';

it.each([
  ['  First\r\nkick\0 ', 'First kick'],
  ['<b>größer</b> 👣', '<b>größer</b> 👣'],
  [' \n', null],
])('normalizes the caption %j to %j', (text, expected) => {
  expect(normalizeCaption(text)).toBe(expected);
});

it('counts an emoji as one character', () => {
  expect(countCaptionCharacters('👣'.repeat(500))).toBe(500);
});

import { parseArticleBody } from './articleBody';

it('parses each kind of block and removes its prefix', () => {
  expect(parseArticleBody('> Call now.\n\n## Rest\n\nLie down.\n\n- Left\n- Right')).toEqual([
    { kind: 'warning', text: 'Call now.' },
    { kind: 'heading', text: 'Rest' },
    { kind: 'paragraph', text: 'Lie down.' },
    { kind: 'list', items: ['Left', 'Right'] },
  ]);
});

it('parses an emergency as a title and its signs', () => {
  expect(parseArticleBody('! Call 999 if\n- you collapse')).toEqual([
    { kind: 'emergency', text: 'Call 999 if', items: ['you collapse'] },
  ]);
});

it('keeps a prefix inside a paragraph as text', () => {
  expect(parseArticleBody('2 - 3 times')).toEqual([{ kind: 'paragraph', text: '2 - 3 times' }]);
});

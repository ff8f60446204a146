import { buildGuideIndex, type GuideIndex, searchGuides } from './guideSearch';
import { SEARCH_SYNONYMS } from './searchSynonyms';
import { getQueryTerms, matchesQueryTerms } from './searchTerms';

let index: GuideIndex;

beforeAll(async () => {
  index = await buildGuideIndex();
});

function findArticleIds(query: string) {
  return searchGuides(index, query).articles.map(({ id }) => id);
}

it.each([
  ['sleeping', 'sleeping-well'],
  ['heartb', 'heartburn-and-constipation'],
  ['hospital bag', 'hospital-bag'],
  ['is it safe to eat cheese?', 'foods-to-avoid'],
  ['what can I eat', 'eating-well'],
  ['c-section', 'caesarean-birth'],
  ['c section', 'caesarean-birth'],
  ['cesarean', 'caesarean-birth'],
  ['signs of labor', 'signs-of-labour'],
  ['preeclampsia', 'pre-eclampsia'],
  ['morning sickness', 'pregnancy-sickness'],
  ['tylenol', 'medicines'],
  ['kicks', 'your-babys-movements'],
  ['birth plan', 'birth-preferences'],
  ['overdue', 'going-past-your-due-date'],
  ['constipaton', 'heartburn-and-constipation'],
])('ranks first the article for "%s"', (query, expectedId) => {
  expect(findArticleIds(query)[0]).toBe(expectedId);
});

it.each([
  ['  PRE-ECLAMPSIA!! ', 'pre eclampsia'],
  ['cáésarean', 'caesarean'],
  ["baby's movements", 'baby’s movements'],
  ['babys movements', 'baby’s movements'],
  ['nappies', 'nappy'],
  ['diapers', 'diaper'],
])('finds the same for "%s" as for "%s"', (query, cleanQuery) => {
  expect(findArticleIds(cleanQuery)).not.toEqual([]);
  expect(searchGuides(index, query)).toEqual(searchGuides(index, cleanQuery));
});

it('finds every article about nappies while "diaper" is being typed', () => {
  expect(findArticleIds('diap')).toEqual(expect.arrayContaining(findArticleIds('nappy')));
});

it('has synonyms only for words that the content uses', () => {
  const unusedWords = [...SEARCH_SYNONYMS.keys()].filter(
    (word) => index.search(word, { prefix: false }).length === 0,
  );
  expect(unusedWords).toEqual([]);
});

it.each([
  ['week 2', 2],
  ['Week21', 21],
  ['30 weeks', 30],
  ['banana', 21],
])('ranks first the week for "%s"', (query, expectedWeek) => {
  const matches = searchGuides(index, query);
  expect(matches.weeks[0]?.week).toBe(expectedWeek);
  expect(matches.isBestMatchWeek).toBe(true);
});

it('does not treat a correctly spelt word as a typo of another', () => {
  expect(findArticleIds('bleeding')).not.toContain('bottle-feeding');
});

it.each(['xylophone', '?!', '(*[', '🙂', 'constructor'])('finds nothing for "%s"', (query) => {
  expect(searchGuides(index, query)).toMatchObject({ articles: [], weeks: [] });
});

it.each([
  ['Sleeping', 'sleep', true],
  ['Caesarean', 'c-section', true],
  ['Choosing', 'c-section', false],
  ['with', 'sleep', false],
])('decides whether to highlight "%s" for "%s"', (word, query, isExpected) => {
  expect(matchesQueryTerms(word, getQueryTerms(query))).toBe(isExpected);
});

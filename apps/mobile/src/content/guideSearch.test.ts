import { type ArticleAudience, articles } from './articles';
import { buildGuideIndex, type GuideIndex, searchGuides } from './guideSearch';
import { SEARCH_KEYWORDS } from './searchKeywords';
import { SEARCH_SYNONYMS } from './searchSynonyms';
import { getQueryTerms, matchesQueryTerms } from './searchTerms';

let index: GuideIndex;

beforeAll(async () => {
  index = await buildGuideIndex();
});

function search(query: string, audience: ArticleAudience = 'pregnancy') {
  return searchGuides(index, query, { audience });
}

function findArticleIds(query: string, audience?: ArticleAudience) {
  return search(query, audience).articles.map(({ id }) => id);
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
  ['can I eat sushi', 'foods-to-avoid'],
  ['lunch meat', 'foods-to-avoid'],
  ['baby hasn’t moved today', 'your-babys-movements'],
  ['reduced fetal movement', 'your-babys-movements'],
  ['my water broke', 'signs-of-labour'],
  ['bleeding at 30 weeks', 'bleeding-in-later-pregnancy'],
  ['blurry vision', 'pre-eclampsia'],
  ['want to hurt myself', 'mental-health-in-pregnancy'],
  ['cramps', 'bleeding-in-later-pregnancy'],
  ['chest pain', 'pre-eclampsia'],
  ['maternity leave', 'working'],
  ['breast feeding', 'breastfeeding'],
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
  ['bleeding at 6 weeks', 'bleeding'],
  ['I am 30 weeks pregnant', '30 weeks'],
])('finds the same for "%s" as for "%s"', (query, cleanQuery) => {
  expect(findArticleIds(cleanQuery)).not.toEqual([]);
  expect(search(query)).toEqual(search(cleanQuery));
});

it.each([
  ['sleep', 'pregnancy', 'sleeping-well'],
  ['sleep', 'newParents', 'safer-sleep'],
  ['bleeding', 'newParents', 'recovering-after-birth'],
  ['bleeding', 'loss', 'your-body-after-a-loss'],
  ['baby has a fever', 'newParents', 'newborn-warning-signs'],
  ['miscarriage', 'pregnancy', 'bleeding-in-early-pregnancy'],
  ['miscarriage', 'loss', 'support-after-a-loss'],
] as const)('ranks "%s" by the audience %s', (query, audience, expectedId) => {
  expect(findArticleIds(query, audience)[0]).toBe(expectedId);
});

it.each(['headache', 'cramps', 'bleeding at 30 weeks'])(
  'puts articles before weeks for the symptom "%s"',
  (query) => {
    expect(search(query).isBestMatchWeek).toBe(false);
  },
);

it.each([
  [7, 'bleeding-in-early-pregnancy'],
  [30, 'bleeding-in-later-pregnancy'],
])('ranks "bleeding" by the current week, %i', (week, expectedId) => {
  const matches = searchGuides(index, 'bleeding', { audience: 'pregnancy', week });
  expect(matches.articles[0]?.id).toBe(expectedId);
});

it('has keywords only for articles that exist', () => {
  expect(articles.map(({ id }) => id)).toEqual(
    expect.arrayContaining(Object.keys(SEARCH_KEYWORDS)),
  );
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
  const matches = search(query);
  expect(matches.weeks[0]?.week).toBe(expectedWeek);
  expect(matches.isBestMatchWeek).toBe(true);
});

it('does not treat a correctly spelt word as a typo of another', () => {
  expect(findArticleIds('bleeding')).not.toContain('bottle-feeding');
});

it.each(['xylophone', '?!', '(*[', '🙂', 'constructor'])('finds nothing for "%s"', (query) => {
  expect(search(query)).toMatchObject({ articles: [], weeks: [] });
});

it.each([
  ['Sleeping', 'sleep', true],
  ['Caesarean', 'c-section', true],
  ['Choosing', 'c-section', false],
  ['with', 'sleep', false],
])('decides whether to highlight "%s" for "%s"', (word, query, isExpected) => {
  expect(matchesQueryTerms(word, getQueryTerms(query))).toBe(isExpected);
});

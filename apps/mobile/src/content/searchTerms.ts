import { SEARCH_SYNONYMS } from './searchSynonyms';

/** Words that frame a question, such as "is it safe to…", and need not appear in a result. */
const STOP_WORDS = new Set(
  `a about am an and any are at be been can cant could did didnt do does doesnt dont during
  feel felt for get got had has hasnt have havent how i if im in is isnt it its ive just me much my
  no normal not of ok okay on or pregnancy pregnant safe should still take the there to today use
  want what whats when which while why will with wont`.split(/\s+/),
);

/** In "bleeding at 6 weeks" the age is not the subject, and would match the wrong guides. */
const TRAILING_AGE = / (at |in )?(\d+ ?weeks|week ?\d+)( pregnant)?$/;

/** Returns the words of `text` in lower case, without accents or punctuation. */
export function splitWords(text: string): string[] {
  const plainText = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .toLowerCase();
  return plainText.match(/[a-z]+|\d+/g) ?? [];
}

/** Returns the terms under which `word` is indexed: itself, its singular and its synonyms. */
export function getIndexTerms(word: string): string[] {
  const singular = toSingular(word);
  const forms = singular === word ? [word] : [word, singular];
  return [...forms, ...(SEARCH_SYNONYMS.get(singular) ?? [])];
}

/** A `query` of only stop words keeps its last one, which may be the start of a longer word. */
export function getQueryTerms(query: string): string[] {
  const words = splitWords(query);
  const wordsWithoutAge = words.join(' ').replace(TRAILING_AGE, '').split(' ');
  const keywords = [wordsWithoutAge, words]
    .map((candidates) => candidates.filter((word) => word !== '' && !STOP_WORDS.has(word)))
    .find((candidates) => candidates.length > 0);
  return (keywords ?? words.slice(-1)).map(toSingular);
}

/** "week 2" must not match week 20, nor the "c" of "c section" every word that starts with it. */
export function isPrefixTerm(term: string, index: number, terms: string[]): boolean {
  return !/\d/.test(term) && (term.length > 1 || index === terms.length - 1);
}

/** Whether one of `queryTerms` matches a word of `text` or a synonym of one. */
export function matchesQueryTerms(text: string, queryTerms: string[]): boolean {
  const indexTerms = splitWords(text).flatMap(getIndexTerms);
  return queryTerms.some((queryTerm, index) =>
    isPrefixTerm(queryTerm, index, queryTerms)
      ? indexTerms.some((term) => term.startsWith(queryTerm))
      : indexTerms.includes(queryTerm),
  );
}

/** Approximate: the index and the query apply the same rule, so a wrong singular still matches. */
function toSingular(word: string): string {
  if (word.length <= 3 || !word.endsWith('s') || word.endsWith('ss')) {
    return word;
  }
  return word.endsWith('ies') ? `${word.slice(0, -3)}y` : word.slice(0, -1);
}

import MiniSearch, { type SearchOptions } from 'minisearch';

import { i18n } from '../i18n';
import { type Article, articles, getArticle } from './articles';
import { getIndexTerms, getQueryTerms, isPrefixTerm, splitWords } from './searchTerms';
import { getWeekContent, type WeekContent, weeks } from './weeks';

interface SearchDocument {
  /** An article's id, or a week's number. */
  id: string | number;
  title: string;
  summary: string;
  body: string;
}

export type GuideIndex = MiniSearch<SearchDocument>;

export interface GuideMatches {
  /** Each list starts with its best match. */
  articles: Article[];
  weeks: WeekContent[];
  isBestMatchWeek: boolean;
}

/** Small enough that indexing one chunk delays neither a keystroke nor scrolling. */
const DOCUMENTS_PER_CHUNK = 3;

const SEARCH_OPTIONS: SearchOptions = {
  tokenize: getQueryTerms,
  processTerm: (term) => term,
  prefix: isPrefixTerm,
  combineWith: 'AND',
  boost: { title: 8, summary: 2 },
};

/** The edit distance allowed, as a fraction of a term's length. Shorter terms must be exact. */
const TYPO_TOLERANCE = 0.2;
const TYPO_MIN_TERM_LENGTH = 5;

/** Indexes every article and week, yielding to the event loop between chunks. */
export async function buildGuideIndex(): Promise<GuideIndex> {
  const index = new MiniSearch<SearchDocument>({
    fields: ['title', 'summary', 'body'],
    tokenize: splitWords,
    processTerm: getIndexTerms,
    searchOptions: SEARCH_OPTIONS,
  });
  await index.addAllAsync([...articles, ...weeks.map(toWeekDocument)], {
    chunkSize: DOCUMENTS_PER_CHUNK,
  });
  return index;
}

export function searchGuides(index: GuideIndex, query: string): GuideMatches {
  const exactResults = index.search(query);
  // Typos are tolerated only when nothing else matches, or "bleeding" would also find "feeding".
  const results =
    exactResults.length > 0 ? exactResults : index.search(query, { fuzzy: getTypoTolerance });
  const ids: SearchDocument['id'][] = results.map(({ id }) => id);
  return {
    articles: ids.filter((id) => typeof id === 'string').map(getArticle),
    weeks: ids.filter((id) => typeof id === 'number').map(getWeekContent),
    isBestMatchWeek: typeof ids[0] === 'number',
  };
}

function getTypoTolerance(term: string): number | false {
  return term.length >= TYPO_MIN_TERM_LENGTH && TYPO_TOLERANCE;
}

function toWeekDocument(content: WeekContent): SearchDocument {
  return {
    id: content.week,
    title: i18n.t('common.week', { week: content.week }),
    summary: [content.babyHeadline, content.bodyHeadline, content.babySize].join(' '),
    body: [
      content.babySummary,
      content.babyText,
      content.bodySummary,
      content.bodyText,
      ...content.recommendations,
      content.partnerTip,
    ].join(' '),
  };
}

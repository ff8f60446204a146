import MiniSearch, { type SearchOptions, type SearchResult } from 'minisearch';

import { i18n } from '../i18n';
import {
  type Article,
  type ArticleAudience,
  articles,
  getArticle,
  getWeekArticles,
  sortLossArticlesFirst,
} from './articles';
import { SEARCH_KEYWORDS } from './searchKeywords';
import { getIndexTerms, getQueryTerms, isPrefixTerm, splitWords } from './searchTerms';
import { getWeekContent, type WeekContent, weeks } from './weeks';

interface SearchDocument {
  /** An article's id, or a week's number. */
  id: string | number;
  title: string;
  keywords?: string;
  summary: string;
  body: string;
  audience: ArticleAudience;
}

export type GuideIndex = MiniSearch<SearchDocument>;

export interface SearchContext {
  audience: ArticleAudience;
  /** The current week, during a pregnancy. */
  week?: number;
}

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
  boost: { title: 8, keywords: 8, summary: 2 },
};

/** The edit distance allowed, as a fraction of a term's length. Shorter terms must be exact. */
const TYPO_TOLERANCE = 0.2;
const TYPO_MIN_TERM_LENGTH = 5;

/** These multiply the score of a result for the user's audience, and of one for her week. */
const AUDIENCE_BOOST = 2;
const WEEK_BOOST = 1.5;

/** The first of these that finds anything gives the results. */
const SEARCH_STRATEGIES: SearchOptions[] = [
  {},
  // Typos are tolerated only when nothing else matches, or "bleeding" would also find "feeding".
  { fuzzy: getTypoTolerance },
  // A sentence may hold words that no guide does, so one word of a guide's subject is enough.
  { combineWith: 'OR', fields: ['title', 'keywords'], prefix: false, filter: isArticleResult },
];

/** Indexes every article and week, yielding to the event loop between chunks. */
export async function buildGuideIndex(): Promise<GuideIndex> {
  const index = new MiniSearch<SearchDocument>({
    fields: ['title', 'keywords', 'summary', 'body'],
    storeFields: ['audience'],
    tokenize: splitWords,
    processTerm: getIndexTerms,
    searchOptions: SEARCH_OPTIONS,
  });
  await index.addAllAsync([...articles.map(toArticleDocument), ...weeks.map(toWeekDocument)], {
    chunkSize: DOCUMENTS_PER_CHUNK,
  });
  return index;
}

export function searchGuides(
  index: GuideIndex,
  query: string,
  context: SearchContext,
): GuideMatches {
  const ids = findDocumentIds(index, query, context);
  const foundArticles = ids.filter((id) => typeof id === 'string').map(getArticle);
  if (context.audience === 'loss') {
    return { articles: sortLossArticlesFirst(foundArticles), weeks: [], isBestMatchWeek: false };
  }
  return {
    articles: foundArticles,
    weeks: ids.filter((id) => typeof id === 'number').map(getWeekContent),
    isBestMatchWeek: typeof ids[0] === 'number',
  };
}

function findDocumentIds(
  index: GuideIndex,
  query: string,
  { audience, week }: SearchContext,
): SearchDocument['id'][] {
  const weekArticleIds = week === undefined ? [] : getWeekArticles(week).map(({ id }) => id);
  const boostDocument: SearchOptions['boostDocument'] = (id, _term, fields) =>
    (fields?.audience === audience ? AUDIENCE_BOOST : 1) *
    (weekArticleIds.includes(id) ? WEEK_BOOST : 1);
  for (const strategy of SEARCH_STRATEGIES) {
    const results = index.search(query, { ...strategy, boostDocument });
    if (results.length > 0) {
      return results.map(({ id }) => id);
    }
  }
  return [];
}

function isArticleResult({ id }: SearchResult): boolean {
  return typeof id === 'string';
}

function getTypoTolerance(term: string): number | false {
  return term.length >= TYPO_MIN_TERM_LENGTH && TYPO_TOLERANCE;
}

function toArticleDocument(article: Article): SearchDocument {
  return { ...article, keywords: SEARCH_KEYWORDS[article.id] };
}

function toWeekDocument(content: WeekContent): SearchDocument {
  return {
    id: content.week,
    audience: 'pregnancy',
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

import articlesJson from './articles.json';

export const ARTICLE_SECTIONS = ['tips', 'recommendations', 'precautions', 'birth'] as const;
export type ArticleSection = (typeof ARTICLE_SECTIONS)[number];

/** A section, or the articles of every section whose audience is new parents. */
export type GuideShelf = ArticleSection | 'newParents';

export type ArticleAudience = 'pregnancy' | 'newParents' | 'loss';

export interface ArticleSource {
  title: string;
  url: string;
}

export interface Article {
  id: string;
  section: ArticleSection;
  title: string;
  summary: string;
  /** In the format that `parseArticleBody` reads. */
  body: string;
  /** The cover's image key. Without a cover the reader enlarges `icon`. */
  image: string | null;
  icon: string;
  /** The position within `section`. */
  order: number;
  audience: ArticleAudience;
  /** The inclusive range of weeks in which the article is suggested. */
  weeks: { from: number; to: number } | null;
  sources: ArticleSource[];
}

const WORDS_PER_MINUTE = 200;

/** Sorted by section, then by `order`. The content test checks that and the type. */
export const articles = articlesJson as Article[];

export const lossArticles = articles.filter(({ audience }) => audience === 'loss');

export function getArticle(articleId: string): Article {
  const article = articles.find(({ id }) => id === articleId);
  if (!article) {
    throw new RangeError(`articleId "${articleId}" is not in articles.json.`);
  }
  return article;
}

export function getShelfArticles(shelf: GuideShelf): Article[] {
  return articles.filter(({ section, audience }) => section === shelf || audience === shelf);
}

export function getWeekArticles(week: number): Article[] {
  return articles.filter(({ weeks }) => weeks !== null && weeks.from <= week && week <= weeks.to);
}

/** Keeps the order of `articleList` within each of the two groups. */
export function sortLossArticlesFirst(articleList: readonly Article[]): Article[] {
  return [
    ...articleList.filter(({ audience }) => audience === 'loss'),
    ...articleList.filter(({ audience }) => audience !== 'loss'),
  ];
}

export function getReadingMinutes({ body }: Article): number {
  return Math.ceil(body.split(/\s+/).length / WORDS_PER_MINUTE);
}

export type ArticleBlock =
  { kind: 'paragraph' | 'heading' | 'warning'; text: string } | { kind: 'list'; items: string[] };

const HEADING_PREFIX = '## ';
const WARNING_PREFIX = '> ';
const LIST_ITEM_PREFIX = '- ';

/** Blank lines separate the blocks of `body`, and a block's prefix gives its kind. */
export function parseArticleBody(body: string): ArticleBlock[] {
  return body.split('\n\n').map(parseBlock);
}

function parseBlock(text: string): ArticleBlock {
  if (text.startsWith(HEADING_PREFIX)) {
    return { kind: 'heading', text: text.slice(HEADING_PREFIX.length) };
  }
  if (text.startsWith(WARNING_PREFIX)) {
    return { kind: 'warning', text: text.slice(WARNING_PREFIX.length) };
  }
  if (text.startsWith(LIST_ITEM_PREFIX)) {
    const items = text.split('\n').map((line) => line.slice(LIST_ITEM_PREFIX.length));
    return { kind: 'list', items };
  }
  return { kind: 'paragraph', text };
}

export type ArticleBlock =
  | { kind: 'paragraph' | 'heading' | 'warning'; text: string }
  | { kind: 'list'; items: string[] }
  | { kind: 'emergency'; text: string; items: string[] };

const HEADING_PREFIX = '## ';
const WARNING_PREFIX = '> ';
const EMERGENCY_PREFIX = '! ';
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
  if (text.startsWith(EMERGENCY_PREFIX)) {
    const [title = '', ...lines] = text.slice(EMERGENCY_PREFIX.length).split('\n');
    return { kind: 'emergency', text: title, items: lines.map(parseListItem) };
  }
  if (text.startsWith(LIST_ITEM_PREFIX)) {
    return { kind: 'list', items: text.split('\n').map(parseListItem) };
  }
  return { kind: 'paragraph', text };
}

function parseListItem(line: string): string {
  return line.slice(LIST_ITEM_PREFIX.length);
}

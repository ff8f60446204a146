import { readdirSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { articleImages } from '../assets/articleImages';
import { exerciseImages } from '../assets/exerciseImages';
import { weekImages } from '../assets/weekImages';
import { type ArticleBlock, parseArticleBody } from './articleBody';
import {
  type Article,
  ARTICLE_SECTIONS,
  articles,
  getShelfArticles,
  getWeekArticles,
} from './articles';
import { getRoutines, type Routine, ROUTINE_LEVELS, routines } from './routines';
import { SHELVES } from './shelves';
import { type WeekContent, weeks } from './weeks';

const idSchema = z.string().regex(/^[a-z]+(-[a-z]+)*$/);
const textSchema = z.string().min(1);
const weekNumberSchema = z.int().min(1).max(42);

const weekSchema: z.ZodType<WeekContent> = z.strictObject({
  week: weekNumberSchema,
  babySize: z.string(),
  babyLengthCm: z.number().positive().nullable(),
  babyWeightG: z.number().positive().nullable(),
  lengthMeasure: z.enum(['headToBottom', 'headToHeel']).nullable(),
  babyHeadline: textSchema,
  babySummary: textSchema,
  babyText: textSchema,
  bodyHeadline: textSchema,
  bodySummary: textSchema,
  bodyText: textSchema,
  recommendations: z.array(textSchema).min(1),
  partnerTip: textSchema,
  images: z.array(textSchema).min(2).max(3),
});

const articleSchema: z.ZodType<Article> = z.strictObject({
  id: idSchema,
  section: z.enum(ARTICLE_SECTIONS),
  title: textSchema,
  summary: textSchema,
  body: textSchema,
  image: textSchema.nullable(),
  icon: textSchema,
  order: z.int().positive(),
  audience: z.enum(['pregnancy', 'newParents', 'loss']),
  weeks: z
    .strictObject({ from: weekNumberSchema, to: weekNumberSchema })
    .refine(({ from, to }) => from <= to)
    .nullable(),
  sources: z.array(z.strictObject({ title: textSchema, url: z.httpUrl() })).min(1),
});

const routineSchema: z.ZodType<Routine> = z.strictObject({
  id: idSchema,
  level: z.enum(ROUTINE_LEVELS),
  routineStage: z.enum(['pregnancy', 'afterBirth']),
  name: textSchema,
  summary: textSchema,
  equipment: z.array(textSchema).min(1),
  image: textSchema,
  steps: z
    .array(
      z.strictObject({
        order: z.int().positive(),
        title: textSchema,
        instruction: textSchema,
        image: textSchema,
        durationSec: z.int().positive(),
      }),
    )
    .min(5),
});

function countFromOne(length: number) {
  return Array.from({ length }, (_value, index) => index + 1);
}

function getBlockTexts(block: ArticleBlock) {
  return [...('text' in block ? [block.text] : []), ...('items' in block ? block.items : [])];
}

function getRoutineImageKeys({ image, steps }: Routine) {
  return [image, ...steps.map((step) => step.image)];
}

describe('weeks.json', () => {
  it('matches the WeekContent type', () => {
    expect(z.array(weekSchema).parse(weeks)).toEqual(weeks);
  });

  it('holds weeks 1 to 42 in order', () => {
    expect(weeks.map(({ week }) => week)).toEqual(countFromOne(42));
  });
});

describe('articles.json', () => {
  const articleBlocks = articles.flatMap(({ body }) => parseArticleBody(body));

  it('matches the Article type', () => {
    expect(z.array(articleSchema).parse(articles)).toEqual(articles);
  });

  it('gives each article its own id', () => {
    expect(new Set(articles.map(({ id }) => id)).size).toBe(articles.length);
  });

  it.each(ARTICLE_SECTIONS)('lists the articles of %s in order', (section) => {
    const orders = getShelfArticles(section).map(({ order }) => order);
    expect(orders).toEqual(countFromOne(orders.length));
  });

  it.each([...ARTICLE_SECTIONS, 'newParents' as const])('has 6 or more articles on %s', (shelf) => {
    expect(getShelfArticles(shelf).length).toBeGreaterThanOrEqual(6);
  });

  it('suggests an article for every week', () => {
    expect(countFromOne(42).filter((week) => getWeekArticles(week).length === 0)).toEqual([]);
  });

  it('uses only markup that the reader renders', () => {
    const texts = articleBlocks.flatMap(getBlockTexts);
    expect(texts.filter((text) => /^[#>!\-\s]|[\n*_]|^$/.test(text))).toEqual([]);
  });

  it('gives the emergency number only in a highlighted block', () => {
    const plainTexts = articleBlocks
      .filter(({ kind }) => kind !== 'emergency' && kind !== 'warning')
      .flatMap(getBlockTexts);
    expect(plainTexts.filter((text) => text.includes('999'))).toEqual([]);
  });

  it('has a warning, and so a call button, in each article that says to call the unit', () => {
    const articlesWithoutButton = articles
      .filter(({ body }) => /call (now|straight away|your m|the (unit|m))/i.test(body))
      .filter(({ body }) => !parseArticleBody(body).some(({ kind }) => kind === 'warning'));
    expect(articlesWithoutButton.map(({ id }) => id)).toEqual([]);
  });
});

describe('routines.json', () => {
  it('matches the Routine type', () => {
    expect(z.array(routineSchema).parse(routines)).toEqual(routines);
  });

  it('gives each routine its own id', () => {
    expect(new Set(routines.map(({ id }) => id)).size).toBe(routines.length);
  });

  it.each(ROUTINE_LEVELS)('has %s routines for every stage', (level) => {
    expect(getRoutines(level, 'pregnancy').length).toBeGreaterThanOrEqual(3);
    expect(getRoutines(level, 'afterBirth').length).toBeGreaterThanOrEqual(2);
    expect(getRoutines(level, 'recovery').length).toBeGreaterThanOrEqual(1);
  });

  it.each(routines)('runs $id in order from a warm-up to a cool-down', ({ steps }) => {
    expect(steps.map(({ order }) => order)).toEqual(countFromOne(steps.length));
    expect(steps[0]!.title).toMatch(/^Warm-up/);
    expect(steps.at(-1)!.title).toMatch(/^Cool-down/);
  });

  it.each([
    ['pregnancy', 'exercise-pregnancy/'],
    ['afterBirth', 'exercise-after-birth/'],
  ])('uses no pose of another stage in a routine for %s', (stage, keyPrefix) => {
    const imageKeys = routines
      .filter(({ routineStage }) => routineStage === stage)
      .flatMap(getRoutineImageKeys);
    expect(imageKeys.filter((key) => !key.startsWith(keyPrefix))).toEqual([]);
  });

  const recoveryRoutines = ROUTINE_LEVELS.flatMap((level) => getRoutines(level, 'recovery'));

  it('assumes no birth in the words of a recovery routine', () => {
    const texts = recoveryRoutines.flatMap(({ name, summary, steps }) => [
      name,
      summary,
      ...steps.flatMap(({ title, instruction }) => [title, instruction]),
    ]);
    expect(texts.filter((text) => /birth|baby|bump|postnatal/i.test(text))).toEqual([]);
  });

  it('shows no pram in a recovery routine', () => {
    const imageKeys = recoveryRoutines.flatMap(getRoutineImageKeys);
    expect(imageKeys.filter((key) => key.includes('pram'))).toEqual([]);
  });
});

describe.each([
  { name: 'weekImages', images: weekImages, references: weeks.flatMap(({ images }) => images) },
  {
    name: 'articleImages',
    images: articleImages,
    references: [
      ...articles.flatMap(({ image, icon }) => [image ?? icon, icon]),
      ...Object.values(SHELVES).flatMap(({ cover, icon, iconAfterLoss }) => [
        cover,
        icon,
        iconAfterLoss ?? icon,
      ]),
    ],
  },
  {
    name: 'exerciseImages',
    images: exerciseImages,
    references: routines.flatMap(getRoutineImageKeys),
  },
])('$name', ({ images, references }) => {
  const imageKeys = Object.keys(images);

  it('holds exactly the images that the content refers to', () => {
    expect(new Set(imageKeys)).toEqual(new Set(references));
  });

  it('holds exactly the files in its directories', () => {
    const directories = [...new Set(imageKeys.map((key) => path.dirname(key)))];
    const fileKeys = directories.flatMap((directory) =>
      readdirSync(path.join(__dirname, '../assets/images', directory)).map(
        (fileName) => `${directory}/${path.basename(fileName, '.webp')}`,
      ),
    );
    expect(new Set(imageKeys)).toEqual(new Set(fileKeys));
  });
});

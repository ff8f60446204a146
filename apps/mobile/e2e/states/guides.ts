import { expect, type Page } from '@playwright/test';

import { buildEndedPregnancy, buildPreferences, buildPregnancy } from '../../test/builders';
import { getButton, getVisibleText, launchApp, openTab, pressButton } from '../support/app';
import type { ScreenStates } from './screenState';

async function openGuides(page: Page, pregnancy = buildPregnancy(143)) {
  const preferences = buildPreferences({ maternityUnitPhone: '020 7946 0123' });
  await launchApp(page, { stored: { pregnancies: [pregnancy], preferences } });
  await openTab(page, 'Guides');
}

async function searchFor(page: Page, query: string) {
  await openGuides(page);
  await page.getByRole('searchbox').fill(query);
}

async function openArticle(page: Page, shelfName: string, title: string) {
  await openGuides(page);
  await pressButton(page, new RegExp(`^${shelfName}`));
  await pressButton(page, new RegExp(`^${title}`));
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
}

export const guideStates: ScreenStates = {
  'guides-sections': async (page) => {
    await openGuides(page);
    await expect(getVisibleText(page, 'For week 21')).toBeVisible();
  },
  'guides-after-birth': async (page) => {
    await openGuides(page, buildEndedPregnancy(280, 'birth'));
    await expect(getButton(page, /^New parents and partners \d+ articles/)).toBeInViewport();
  },
  'guides-after-loss': async (page) => {
    await openGuides(page, buildEndedPregnancy(80, 'loss'));
    await expect(getVisibleText(page, 'Support for you')).toBeVisible();
  },
  'guides-shelf': async (page) => {
    await openGuides(page);
    await pressButton(page, /^Labour & Birth/);
    await expect(getButton(page, /^Signs of labour/)).toBeVisible();
  },
  'guides-search-results': async (page) => {
    await searchFor(page, 'sleep');
    await expect(getButton(page, /^Sleeping well with a bump/)).toBeVisible();
  },
  'guides-search-symptom': async (page) => {
    await searchFor(page, 'bleeding');
    await expect(getButton(page, 'Call maternity unit')).toBeVisible();
    await expect(getButton(page, /^Bleeding or pain later on/)).toBeVisible();
  },
  'guides-search-weeks': async (page) => {
    await searchFor(page, 'week 30');
    await expect(getButton(page, /^Week 30 /)).toBeVisible();
  },
  'guides-search-empty': async (page) => {
    await searchFor(page, 'xylophone');
    await expect(getVisibleText(page, 'No guides found')).toBeVisible();
  },
  'guides-article-cover': (page) => openArticle(page, 'Tips', 'Sleeping well with a bump'),
  'guides-article-icon': (page) => openArticle(page, 'Precautions', 'Your baby’s movements'),
  'guides-article-emergency': (page) =>
    openArticle(page, 'Precautions', 'Bleeding or pain later on'),
  'guides-article-sources': async (page) => {
    await openArticle(page, 'Tips', 'Heartburn and constipation');
    await page.getByRole('link').first().scrollIntoViewIfNeeded();
    await expect(page.getByRole('link').first()).toBeInViewport();
  },
};

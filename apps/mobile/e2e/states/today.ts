import { expect, type Page } from '@playwright/test';

import type { Pregnancy } from '../../src/domain/pregnancy';
import { buildEndedPregnancy, buildPreferences, buildPregnancy } from '../../test/builders';
import { getButton, getVisibleText, launchApp, pressButton } from '../support/app';
import type { ScreenStates } from './screenState';

const preferences = buildPreferences({ maternityUnitPhone: '020 7946 0000' });

async function openHome(page: Page, pregnancy: Pregnancy, expectedText: string) {
  await launchApp(page, { stored: { pregnancies: [pregnancy], preferences } });
  await expect(getVisibleText(page, expectedText)).toBeVisible();
}

async function openWeek21(page: Page) {
  await openHome(page, buildPregnancy(143), 'Week 21, day 3');
}

async function openWeekDetail(page: Page, week: number) {
  await openWeek21(page);
  await pressButton(page, new RegExp(`^Week ${week}(,|$)`));
  await expect(page.getByRole('heading', { name: `Week ${week}`, exact: true })).toBeVisible();
}

export const todayStates: ScreenStates = {
  'today-home': openWeek21,
  'today-home-scrolled': async (page) => {
    await openWeek21(page);
    await getButton(page, /^When to call/).scrollIntoViewIfNeeded();
    await expect(getVisibleText(page, 'Week 21, day 3')).toHaveCount(2);
  },
  'today-clinical-age': async (page) => {
    await openWeek21(page);
    await pressButton(page, '20 weeks + 3 days pregnant');
    await expect(getButton(page, 'Got it')).toBeVisible();
  },
  'today-week-2': (page) => openHome(page, buildPregnancy(9), 'Week 2, day 2'),
  'today-due-today': (page) => openHome(page, buildPregnancy(280), 'Due today'),
  'today-overdue': (page) => openHome(page, buildPregnancy(283), 'Overdue by 3 days'),
  'today-post-term-prompt': (page) => openHome(page, buildPregnancy(295), 'You’re past 42 weeks'),
  'today-post-term': async (page) => {
    await openHome(page, buildPregnancy(295), 'You’re past 42 weeks');
    await pressButton(page, 'I’m still pregnant');
    await expect(getVisibleText(page, 'Overdue by 15 days')).toBeVisible();
  },
  'today-ended-birth': (page) =>
    openHome(page, buildEndedPregnancy(282, 'birth'), 'Pregnancy complete'),
  'today-ended-loss': (page) => openHome(page, buildEndedPregnancy(80, 'loss'), 'We’re so sorry'),
  'today-ended-unspecified': (page) =>
    openHome(page, buildEndedPregnancy(80, 'unspecified'), 'We’ve stopped counting'),
  'today-week-current': (page) => openWeekDetail(page, 21),
  'today-week-other': (page) => openWeekDetail(page, 28),
  'today-week-first': (page) => openWeekDetail(page, 1),
  'today-week-last': (page) => openWeekDetail(page, 42),
  'today-week-size-image': async (page) => {
    await openWeekDetail(page, 12);
    const image = page.getByRole('img', { name: /^About the size of/ });
    await image.scrollIntoViewIfNeeded();
    await expect(image).toBeInViewport();
  },
  'today-week-recommendations': async (page) => {
    await openWeek21(page);
    await pressButton(page, /^This week’s Recommendations/);
    await expect(page.getByRole('heading', { name: 'Recommendations' })).toBeInViewport();
  },
  'today-week-body': async (page) => {
    await openWeek21(page);
    await pressButton(page, /^Your body/);
    await expect(page.getByRole('heading', { name: 'Your body' })).toBeInViewport();
  },
  'today-help': async (page) => {
    await openWeek21(page);
    await pressButton(page, /^When to call/);
    await expect(getButton(page, 'Call maternity unit')).toBeVisible();
  },
  'today-help-newborn': async (page) => {
    await launchApp(page, { stored: { pregnancies: [buildEndedPregnancy(282, 'birth')] } });
    await pressButton(page, /^When to call/);
    await page.getByRole('radio', { name: 'Newborn' }).click();
    await expect(getVisibleText(page, 'Green vomit')).toBeVisible();
  },
};

import { screen } from '@testing-library/react-native';

import { buildEndedPregnancy, buildPreferences, buildPregnancy, NOW } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { pressButton, renderApp } from '../../../test/renderApp';
import type { Pregnancy } from '../../domain/pregnancy';

const POST_TERM_PROMPT = 'You’re past 42 weeks';

beforeEach(() => jest.useFakeTimers({ now: NOW }));

async function openHome(pregnancy: Pregnancy, preferences = buildPreferences()) {
  const services = createFakeServices({ pregnancies: [pregnancy], preferences });
  await renderApp(services);
  return services;
}

test('week 3 has no size row', async () => {
  await openHome(buildPregnancy(20));

  expect(screen.queryByText('Your baby is about the size of')).not.toBeOnTheScreen();
});

test('a card opens Week Detail for the current week', async () => {
  await openHome(buildPregnancy(143));

  await pressButton(/Halfway there/);

  expect(screen.getByRole('heading', { name: 'Week 21' })).toBeOnTheScreen();
});

test('the clinical age explains itself', async () => {
  await openHome(buildPregnancy(252));

  await pressButton(/36 weeks \+ 0 days pregnant/);

  expect(screen.getByText(/the week you are in, which is Week 37/)).toBeOnTheScreen();
});

test('the previous arrow is disabled in week 1', async () => {
  await openHome(buildPregnancy(0));

  expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
});

test('the post-term prompt is dismissed for the day', async () => {
  const services = await openHome(buildPregnancy(294));

  await pressButton('I’m still pregnant');

  expect(services.storage.getStored('preferences')?.postTermPromptDismissedOn).toBe('2027-01-10');
  expect(screen.queryByText(POST_TERM_PROMPT)).not.toBeOnTheScreen();
});

test('the post-term prompt returns on the next day', async () => {
  await openHome(
    buildPregnancy(295),
    buildPreferences({ postTermPromptDismissedOn: '2027-01-09' }),
  );

  expect(screen.getByText(POST_TERM_PROMPT)).toBeOnTheScreen();
});

test('after a loss there is no week, size, countdown, baby or completion', async () => {
  await openHome(buildEndedPregnancy(143, 'loss'));

  expect(screen.queryAllByText(/week|size|days left|baby|complete/i)).toEqual([]);
});

test('without a reason, the words assume neither a birth nor a loss', async () => {
  await openHome(buildEndedPregnancy(143, 'unspecified'));

  expect(screen.queryAllByText(/sorry|loss|baby|parent|birth|complete/i)).toEqual([]);
});

test('the call button dials the saved number', async () => {
  const preferences = buildPreferences({ maternityUnitPhone: '020 7946 0000' });
  const services = await openHome(buildPregnancy(143), preferences);
  await pressButton(/When to call your midwife/);

  await pressButton('Call maternity unit');

  expect(services.links.openUrl).toHaveBeenCalledWith('tel:02079460000');
});

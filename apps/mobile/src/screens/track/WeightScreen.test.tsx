import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  buildEndedPregnancy,
  buildPreferences,
  buildPregnancy,
  NOW,
  TODAY,
} from '../../../test/builders';
import { pickDate, pressButton } from '../../../test/renderApp';
import { buildWeightEntry } from '../../../test/trackBuilders';
import { fireDeleteAction, renderTool } from '../../../test/trackScreens';

beforeEach(() => jest.useFakeTimers({ now: NOW }));

function typeWeight(text: string, unitName = 'kilograms') {
  fireEvent.changeText(screen.getByLabelText(`Weight in ${unitName}`), text);
}

async function addWeight(text: string, unitName?: string) {
  await pressButton('Add weight');
  typeWeight(text, unitName);
  await pressButton('Save');
}

it.each(['68,5', ' 68.5 '])('saves "%s" as 68.5 kg today', async (text) => {
  const { storage } = await renderTool('Weight');
  await addWeight(text);
  expect(storage.getStored('weightEntries')).toMatchObject([{ date: TODAY, weightKg: 68.5 }]);
});

it.each(['68,5,1', '68abc', '29.9', ''])('refuses "%s" and keeps the text', async (text) => {
  await renderTool('Weight');
  await addWeight(text);
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 30 kg to 250 kg.');
  expect(screen.getByLabelText('Weight in kilograms')).toHaveDisplayValue(text);
});

it('names the allowed range in pounds', async () => {
  await renderTool('Weight', { preferences: buildPreferences({ unitSystem: 'pounds' }) });
  await addWeight('60', 'pounds');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 66.2 lb to 551.1 lb.');
});

it('reopens 151 lb as 151 lb', async () => {
  await renderTool('Weight', { preferences: buildPreferences({ unitSystem: 'pounds' }) });
  await addWeight('151', 'pounds');
  await pressButton('151 lb, Today, week 30');
  expect(screen.getByLabelText('Weight in pounds')).toHaveDisplayValue('151');
});

it('announces the weight after a step', async () => {
  await renderTool('Weight');
  await pressButton('Add weight');
  await pressButton('Increase');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('60.1 kg');
});

it('carries pounds into stones when stepping up', async () => {
  await renderTool('Weight', { preferences: buildPreferences({ unitSystem: 'stones' }) });
  await pressButton('Add weight');
  typeWeight('10', 'stones');
  typeWeight('13.5', 'pounds');
  await pressButton('Increase');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: '11 st 0 lb, Today, week 30' })).toBeOnTheScreen();
});

it.each([
  ['2027-01-11', 'This date is in the future. Pick one from 18 June 2026 to today.'],
  ['2026-06-17', 'This date is before this pregnancy. Pick one from 18 June 2026 to today.'],
])('refuses the date %s', async (date, expectedError) => {
  const { storage } = await renderTool('Weight');
  await pressButton('Add weight');
  await pickDate('Date', date);
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(storage.getStored('weightEntries')).toBeUndefined();
});

it('keeps the saved entry and the typed weight when a replacement is cancelled', async () => {
  const weightEntries = [buildWeightEntry(0, 68)];
  const { storage } = await renderTool('Weight', { weightEntries });
  await addWeight('68.4');
  await pressButton('Cancel');
  expect(storage.getStored('weightEntries')).toEqual(weightEntries);
  expect(screen.getByLabelText('Weight in kilograms')).toHaveDisplayValue('68.4');
});

it('returns from the replacement question to the typed weight on a back press', async () => {
  const { backButton } = await renderTool('Weight', { weightEntries: [buildWeightEntry(0, 68)] });
  await addWeight('68.4');
  await act(async () => backButton.emitToLatest());
  expect(screen.getByLabelText('Weight in kilograms')).toHaveDisplayValue('68.4');
});

it('moves an entry onto an occupied date after confirmation, with its weight unrounded', async () => {
  const movedEntry = buildWeightEntry(1, 67.3);
  const { storage } = await renderTool('Weight', {
    preferences: buildPreferences({ unitSystem: 'pounds' }),
    weightEntries: [buildWeightEntry(0, 68), movedEntry],
  });
  await pressButton(/, Yesterday, week 30$/);
  await pickDate('Date', TODAY);
  await pressButton('Save');
  await pressButton('Replace');
  expect(storage.getStored('weightEntries')).toEqual([{ ...movedEntry, date: TODAY }]);
});

it('deletes an entry by accessibility action, and restores it on Undo', async () => {
  const weightEntries = [buildWeightEntry(0, 68)];
  const { storage } = await renderTool('Weight', { weightEntries });
  await fireDeleteAction('68 kg, Today, week 30');
  expect(storage.getStored('weightEntries')).toEqual([]);
  await pressButton('Undo');
  expect(storage.getStored('weightEntries')).toEqual(weightEntries);
});

it('withdraws Undo when the form opens from the Track tab', async () => {
  await renderTool('Weight', { weightEntries: [buildWeightEntry(0, 68)] });
  await fireDeleteAction('68 kg, Today, week 30');
  await pressButton('Back');
  await pressButton('Add weight');
  expect(screen.queryByText('Undo', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

it('describes the chart to screen readers', async () => {
  await renderTool('Weight', {
    weightEntries: [buildWeightEntry(0, 68), buildWeightEntry(70, 64)],
  });
  expect(screen.getByLabelText(/^Weight chart/)).toHaveAccessibleName(
    'Weight chart with 2 entries, from 64 kg in week 20 to 68 kg in week 30. Each one is listed ' +
      'below. The recommended range at the latest entry is 67.2 kg to 70.5 kg.',
  );
});

it('shows a prompt in place of the band when the height is missing', async () => {
  await renderTool('Weight', {
    pregnancies: [buildPregnancy(206, { heightCm: null })],
    weightEntries: [buildWeightEntry(0, 68)],
  });
  expect(screen.getByRole('button', { name: /Add your height/ })).toBeOnTheScreen();
  expect(screen.queryByTestId('gain-band')).not.toBeOnTheScreen();
});

it('lists the entries of an ended pregnancy, with nothing to add', async () => {
  await renderTool('Weight', {
    pregnancies: [buildEndedPregnancy(280, 'birth')],
    weightEntries: [buildWeightEntry(7, 74)],
  });
  expect(screen.getByLabelText('74 kg, 3 January, week 40')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add weight' })).not.toBeOnTheScreen();
});

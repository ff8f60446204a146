import { fireEvent, screen } from '@testing-library/react-native';

import { buildEndedPregnancy, buildPregnancy, NOW } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { openTab, pressButton, renderApp } from '../../../test/renderApp';
import { getRoutine } from '../../content/routines';
import type { ExerciseSession } from '../../domain/exerciseSession';

beforeEach(() => jest.useFakeTimers({ now: NOW }));

async function openExercise(
  pregnancy = buildPregnancy(143),
  exerciseSessions: ExerciseSession[] = [],
) {
  await renderApp(createFakeServices({ pregnancies: [pregnancy], exerciseSessions }));
  await openTab('Exercise');
}

it.each([
  ['during a pregnancy', buildPregnancy(143), ['In pregnancy', 'After birth']],
  ['after a birth', buildEndedPregnancy(280, 'birth'), ['After birth', 'In pregnancy']],
  ['after a loss', buildEndedPregnancy(80, 'loss'), ['Recovery']],
  ['after an end with no reason', buildEndedPregnancy(80, 'unspecified'), ['Recovery']],
])('leads with the current stage %s', async (_description, pregnancy, expectedHeadings) => {
  await openExercise(pregnancy);
  const headings = screen.getAllByText(/^(In pregnancy|After birth|Recovery)$/);
  expect(headings.map(({ props }) => props.children)).toEqual(expectedHeadings);
});

it('leaves out the pram routine after a loss', async () => {
  await openExercise(buildEndedPregnancy(80, 'loss'));
  fireEvent.press(screen.getByRole('radio', { name: 'Intermediate' }));
  expect(screen.getByText('Rebuild your core')).toBeOnTheScreen();
  expect(screen.queryByText('Pram walk')).not.toBeOnTheScreen();
});

it('suggests only a basic routine for today after a birth', async () => {
  await openExercise(buildEndedPregnancy(280, 'birth'));
  expect(screen.getByText('Try today')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: 'Advanced' }));
  expect(screen.queryByText('Try today')).not.toBeOnTheScreen();
});

it.each([
  ['during a pregnancy', buildPregnancy(143), /Gentle beginnings/, /isn’t designed for pregnancy/],
  ['after a birth', buildEndedPregnancy(280, 'birth'), /Steady legs/, /Wait for your 6 to 8 week/],
])(
  'warns about a routine of the other stage %s',
  async (_description, pregnancy, name, expectedWarning) => {
    await openExercise(pregnancy);
    await pressButton(name);
    expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
  },
);

it('shows when each routine was last done', async () => {
  const sessions = [
    ['steady-legs', '2027-01-03T09:00'],
    ['pelvic-floor-basics', '2027-01-04T09:00'],
    ['ease-your-back', '2027-01-09T23:30'],
  ].map(([routineId, localTime]) => ({
    id: routineId!,
    routineId: routineId!,
    startedAt: new Date(localTime!).toISOString(),
    completedSteps: 5,
    finished: true,
  }));
  await openExercise(buildPregnancy(143), sessions);
  expect(screen.getAllByText(/^Done /).map(({ props }) => props.children)).toEqual([
    'Done yesterday',
    'Done 6 days ago',
    'Done 3 Jan 2027',
  ]);
});

it('shows a routine’s cautions and equipment before it starts', async () => {
  await openExercise();
  await pressButton(/Gentle beginnings/);
  expect(screen.getByText(getRoutine('gentle-beginnings').summary)).toBeOnTheScreen();
  expect(screen.getByText('Chair, Pillows')).toBeOnTheScreen();
});

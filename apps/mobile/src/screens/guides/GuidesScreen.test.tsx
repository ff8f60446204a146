import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { buildEndedPregnancy, buildPreferences, buildPregnancy, NOW } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { advanceTime, openTab, pressButton, renderApp } from '../../../test/renderApp';
import { getArticle } from '../../content/articles';

const ARTICLE_DETAILS = /min read$/;
const INDEXING_MS = 1_000;

beforeEach(() => jest.useFakeTimers({ now: NOW }));

async function openGuides(pregnancy = buildPregnancy(143)) {
  const services = createFakeServices({
    pregnancies: [pregnancy],
    preferences: buildPreferences({ maternityUnitPhone: '020 7946 0123' }),
  });
  await renderApp(services);
  await openTab('Guides');
  return services;
}

async function searchFor(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search guides'), query);
  await advanceTime(INDEXING_MS);
}

describe('search', () => {
  it('shows the first results, and the rest on request', async () => {
    await openGuides();
    await searchFor('midwife');
    expect(screen.getAllByText(ARTICLE_DETAILS)).toHaveLength(4);
    await pressButton(/more articles/);
    expect(screen.getAllByText(ARTICLE_DETAILS).length).toBeGreaterThan(20);
  });

  it('keeps the midwife link when nothing matches', async () => {
    await openGuides();
    await searchFor('xylophone');
    expect(screen.getByText('No guides found')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /When to call your midwife/ })).toBeOnTheScreen();
  });

  it('tells her to call when the query names a warning sign', async () => {
    await openGuides();
    await searchFor('baby not moving');
    expect(screen.getByText(/^Your baby moves less/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call maternity unit' })).toBeOnTheScreen();
  });

  it('returns to the sections when cleared', async () => {
    await openGuides();
    await searchFor('sleep');
    await pressButton('Clear search');
    expect(screen.getByText('For week 21')).toBeOnTheScreen();
  });
});

describe('the reader', () => {
  const { url, title } = getArticle('your-babys-movements').sources[0]!;

  async function openMovementsArticle() {
    const services = await openGuides();
    await pressButton(/Your baby’s movements/);
    return services;
  }

  it('calls the maternity unit from a warning', async () => {
    const { links } = await openMovementsArticle();
    fireEvent.press(screen.getAllByRole('button', { name: 'Call maternity unit' })[0]!);
    expect(links.openUrl).toHaveBeenCalledWith('tel:02079460123');
  });

  it('opens a source', async () => {
    const { links } = await openMovementsArticle();
    fireEvent.press(screen.getByRole('link', { name: title }));
    expect(links.openUrl).toHaveBeenCalledWith(url);
  });

  it('says so when a source cannot be opened', async () => {
    const { links } = await openMovementsArticle();
    links.openUrl.mockRejectedValue(new Error('No app handles the URL.'));
    fireEvent.press(screen.getByRole('link', { name: title }));
    await advanceTime(0);
    expect(screen.getByText('This phone couldn’t open the link.')).toBeOnTheScreen();
  });
});

describe('after a loss', () => {
  const pregnancy = buildEndedPregnancy(80, 'loss');

  it('offers the loss guides and no week', async () => {
    await openGuides(pregnancy);
    expect(screen.getByText('Support for you')).toBeOnTheScreen();
    expect(screen.queryByText(/^For week/)).not.toBeOnTheScreen();
  });

  it('offers no section for new parents', async () => {
    await openGuides(pregnancy);
    expect(screen.queryByText('New parents and partners')).not.toBeOnTheScreen();
  });

  it('finds no weeks', async () => {
    await openGuides(pregnancy);
    await searchFor('banana');
    expect(screen.queryByText(/^Week \d+/)).not.toBeOnTheScreen();
  });

  it('shows no cover or teddy bear on the tiles, a shelf or an article', async () => {
    await openGuides(pregnancy);
    await pressButton(/Labour & Birth/);
    await pressButton(/The stages of labour/);
    const imagePaths = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.testUri);
    expect(imagePaths).toContainEqual(expect.stringContaining('water-wave'));
    expect(imagePaths).not.toContainEqual(expect.stringMatching(/covers|teddy/));
  });
});

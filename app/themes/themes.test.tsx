import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ThemeVideo } from '@/domain/content/themeVideo';
import { TEST_UID } from '@/tests/support/createTestAuth';
import { createTestServices, type TestServicesOptions } from '@/tests/support/createTestServices';
import { pressButton } from '@/tests/support/openLesson';
import { renderApp, setOnline } from '@/tests/support/renderApp';
import { setWindowSize } from '@/tests/support/setWindowSize';
import {
  createThemeVideo,
  createThemeVideoContent,
  createWatchProgress,
} from '@/tests/support/videoFixtures';
import { playUntil, waitForPlayback } from '@/tests/support/videoPlayback';

const noodles = createThemeVideo({ publishAt: 3 });
const tea = createThemeVideo({
  id: 'tea',
  title: 'Mountain Tea',
  titleZh: '高山茶',
  level: 'upper',
  year: 2022,
  publishAt: 2,
});
const train = createThemeVideo({
  id: 'train',
  title: 'Mountain Train',
  titleZh: '阿里山小火車',
  category: 'travel',
  publishAt: 1,
});

function createServices(videos: ThemeVideo[] = [noodles, tea, train], options: TestServicesOptions = {}) {
  const catalog = Object.fromEntries(videos.map((video) => [`themeVideos/${video.id}`, video]));
  return createTestServices({ ...options, documents: { ...catalog, ...options.documents } });
}

function createSeries(count: number, title: string): ThemeVideo[] {
  return Array.from({ length: count }, (_, index) =>
    createThemeVideo({ id: `series${index}`, title: `${title} ${index}`, publishAt: 1000 - index }),
  );
}

function waitForTitles(expectedTitles: string[]) {
  const getTitle = (row: { props: Record<string, string> }) => row.props['accessibilityLabel']?.split(',')[0];
  return waitFor(() => expect(screen.getAllByTestId('theme-video').map(getTitle)).toEqual(expectedTitles));
}

async function searchFor(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Search videos'), text);
}

describe('browsing', () => {
  test('the tab lists published videos, newest first', async () => {
    const draft = createThemeVideo({ id: 'draft', title: 'Draft', isPublished: false });
    await renderApp('/themes', createServices([train, draft, tea, noodles]));
    await waitForTitles(['Beef Noodles', 'Mountain Tea', 'Mountain Train']);
  });

  test('a category lists only its videos', async () => {
    await renderApp('/themes', createServices());
    await pressButton('Travel');
    await waitForTitles(['Mountain Train']);
  });

  test.each(['Upper-intermediate', '2022'])('the filter "%s" narrows a category', async (name) => {
    const { user } = await renderApp('/themes/food', createServices());
    await user.press(await screen.findByRole('radio', { name }));
    await waitForTitles(['Mountain Tea']);
  });

  test.each(['level=upper', 'year=2022'])('a link with %s opens the filtered list', async (query) => {
    await renderApp(`/themes/food?${query}`, createServices());
    await waitForTitles(['Mountain Tea']);
  });

  test('a link with invalid filters lists the whole category', async () => {
    await renderApp('/themes/food?level=expert&year=soon', createServices());
    await waitForTitles(['Beef Noodles', 'Mountain Tea']);
  });

  test('a filter survives a rotation that changes the number of columns', async () => {
    const { user } = await renderApp('/themes/food', createServices());
    await user.press(await screen.findByRole('radio', { name: '2022' }));
    setWindowSize(844, 390);
    await waitForTitles(['Mountain Tea']);
  });

  test('filters that match nothing can be cleared', async () => {
    const { user } = await renderApp('/themes/travel', createServices());
    await user.press(await screen.findByRole('radio', { name: '2023' }));
    await pressButton('Clear filters');
    await waitForTitles(['Mountain Train']);
  });

  test('the end of the list loads the next page', async () => {
    await renderApp('/themes/all', createServices(createSeries(13, 'Part')));
    await screen.findByRole('button', { name: 'Load more' });
    expect(screen.getByTestId('theme-list').props.data).toHaveLength(12);
    fireEvent(screen.getByTestId('theme-list'), 'endReached');
    await waitFor(() => expect(screen.getByTestId('theme-list').props.data).toHaveLength(13));
  });

  test('an empty category says so', async () => {
    await renderApp('/themes/work', createServices());
    expect(await screen.findByText('No videos yet')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test.each([
    ['MOUNT', ['Mountain Tea', 'Mountain Train']],
    ['ｔｅａ mountain', ['Mountain Tea']],
    ['火車', ['Mountain Train']],
  ])('finds "%s"', async (text, expectedTitles) => {
    await renderApp('/themes', createServices());
    await waitForTitles(['Beef Noodles', 'Mountain Tea', 'Mountain Train']);
    await searchFor(text);
    await waitForTitles(expectedTitles);
  });

  test('reads on until it reaches a match of every word', async () => {
    await renderApp('/themes/all', createServices([...createSeries(30, 'Mountain'), tea]));
    await searchFor('mountain tea');
    await waitForTitles(['Mountain Tea']);
  });

  test('asks before it reads a long way', async () => {
    await renderApp('/themes/all', createServices([...createSeries(100, 'Mountain'), tea]));
    await searchFor('mountain tea');
    await pressButton('Search older videos');
    await waitForTitles(['Mountain Tea']);
  });

  test('says when nothing matches', async () => {
    await renderApp('/themes', createServices());
    await searchFor('volcano');
    expect(await screen.findByText('No videos match')).toBeOnTheScreen();
  });
});

describe('watched state', () => {
  test('marks a finished video', async () => {
    const documents = { [`users/${TEST_UID}/watchProgress/tea`]: createWatchProgress(tea, tea.durationSec) };
    await renderApp('/themes/food', createServices(undefined, { documents }));
    expect(await screen.findByRole('button', { name: /^Mountain Tea.*Watched$/ })).toBeOnTheScreen();
  });

  test('changes on return from the player', async () => {
    const documents = { 'themeVideoContents/noodles': createThemeVideoContent() };
    await renderApp('/themes/food', createServices(undefined, { documents }));
    await pressButton(/^Beef Noodles.*Not started$/);
    await playUntil(await waitForPlayback(), 5);
    await pressButton('Close player');
    expect(await screen.findByRole('button', { name: /^Beef Noodles.*, Started$/ })).toBeOnTheScreen();
  });
});

test('a video is locked for a user without access', async () => {
  await renderApp('/themes/food', createServices(undefined, { subscription: null }));
  await pressButton(/^Beef Noodles.*Subscribers only$/);
  expect(await screen.findByText('Subscribe to watch')).toBeOnTheScreen();
});

test('a list that was never loaded appears on reconnect without a tap', async () => {
  const { services } = await renderApp('/themes', createServices());
  await screen.findByText('Beef Noodles');
  await setOnline(services, false);
  await pressButton('Travel');
  await screen.findByRole('heading', { name: "You're offline" });
  await setOnline(services, true);
  await waitForTitles(['Mountain Train']);
});

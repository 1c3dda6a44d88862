import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildEntry } from '@test/record-builders';
import { renderApp } from '@test/render-app';
import { TEST_TIME } from '@test/signed-in-phone';

const ROW_HEIGHT = 70;
const MAX_RENDERED_ROW_COUNT = 60;

/** One entry every half hour, newest first. Its note is its index. */
function buildEntries(entryCount) {
  return Array.from({ length: entryCount }, (_, index) =>
    buildEntry({
      amountCents: 100,
      note: `#${index}`,
      occurredAt: new Date(Date.parse(TEST_TIME) - index * 1_800_000).toISOString(),
    }),
  );
}

async function scrollRows(rowCount) {
  for (let rowIndex = 0; rowIndex <= rowCount; rowIndex += 30) {
    fireEvent.scroll(screen.getByTestId('history-list'), {
      nativeEvent: { contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT } },
    });
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
}

it('renders a bounded number of rows while scrolling through 50,000 entries', async () => {
  await renderApp('/history', { records: { entry: buildEntries(50_000) } });

  await scrollRows(300);

  expect(screen.getByText('50.000 lançamentos')).toBeOnTheScreen();
  expect(screen.getByText(/#300$/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('entry-row').length).toBeLessThan(MAX_RENDERED_ROW_COUNT);
});

it('reaches the oldest entry, past the first page', async () => {
  await renderApp('/history', { records: { entry: buildEntries(180) } });

  await scrollRows(180);

  expect(screen.getByText(/#179$/)).toBeOnTheScreen();
});

import {act, fireEvent, screen} from '@testing-library/react-native';

// The sizes that FlashList measures under Jest.
const ROW_HEIGHT = 100;
const VIEWPORT = {width: 400, height: 900};

const HOUR_MS = 3_600_000;

/** Returns `buildItem(number)` for the numbers from 1, each an hour older than the last. */
export const buildDatedItems = (itemCount, buildItem) =>
  Array.from({length: itemCount}, (_, index) => ({
    ...buildItem(index + 1),
    publishedAt: new Date(
      Date.parse('2027-05-01T00:00:00Z') - index * HOUR_MS,
    ).toISOString(),
  }));

export const scrollListToRow = rowIndex =>
  act(async () =>
    fireEvent.scroll(screen.getByTestId('content-list'), {
      nativeEvent: {
        contentOffset: {x: 0, y: rowIndex * ROW_HEIGHT},
        contentSize: VIEWPORT,
        layoutMeasurement: VIEWPORT,
      },
    }),
  );

/** Returns the items of a list's cache file. `listName` is like 'advice.en'. */
export const readStoredItems = (app, listName) =>
  JSON.parse(app.adapters.fileStorage.files.get(`lists/${listName}.json`)).data;

export const listImageUrls = () =>
  screen.UNSAFE_queryAllByType('Image').map(image => image.props.source.uri);

import {launchAndDownload} from '../../../../test/support/articles';
import {setUpTestApp} from '../../../../test/support/testApp';
import {advanceTime} from '../../../../test/support/time';
import {
  findText,
  pressButton,
  pullToRefresh,
} from '../../../../test/support/user';

const app = setUpTestApp();

describe.each([
  ['saved items', () => app.store.getState().saved],
  ['downloads', () => app.store.getState().downloads],
  ['settings', () => app.store.getState().settings],
  ['files', () => new Map(app.adapters.fileStorage.files)],
])('%s', (description, readUserData) => {
  let expectedData;

  beforeEach(async () => {
    await launchAndDownload(app);
    await pressButton('Save for later');
    await pressButton('Back');
    await pressButton('Switch to light theme');
    expectedData = readUserData();
  });

  it('survive a restart', async () => {
    await app.restart();

    expect(readUserData()).toEqual(expectedData);
  });

  it('survive storage that takes 20 seconds to read', async () => {
    const {keyValueStorage} = app.adapters;
    keyValueStorage.getItem = key =>
      new Promise(resolve =>
        setTimeout(resolve, 20_000, keyValueStorage.values.get(key)),
      );

    await app.restart();
    await advanceTime(21_000);

    expect(readUserData()).toEqual(expectedData);
  });

  it('survive a launch whose storage reads fail', async () => {
    const getItem = jest
      .spyOn(app.adapters.keyValueStorage, 'getItem')
      .mockRejectedValue(new Error('SQLITE_BUSY'));
    await app.restart();
    await pressButton('Switch to light theme');

    getItem.mockRestore();
    await app.restart();

    expect(readUserData()).toEqual(expectedData);
  });

  it('survive a restart during a refresh', async () => {
    app.backend.delayMs = 60_000;
    await pullToRefresh();

    await app.restart();

    expect(readUserData()).toEqual(expectedData);
  });
});

it('tells the user when a change cannot be stored', async () => {
  await app.launch();
  app.adapters.keyValueStorage.setItem = () =>
    Promise.reject(new Error('SQLITE_FULL'));

  await pressButton('Switch to light theme');

  expect(
    await findText('Your changes couldn’t be saved on this phone.'),
  ).toBeOnTheScreen();
});

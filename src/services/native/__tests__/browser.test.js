import {Linking} from 'react-native';
import {InAppBrowser} from 'react-native-inappbrowser-reborn';
import {browser} from '../browser';

jest.mock('react-native-inappbrowser-reborn', () => ({
  InAppBrowser: {open: jest.fn(), close: jest.fn()},
}));

it('opens a URL in the browser sheet', async () => {
  await browser.openUrl('https://www.example/a');

  expect(InAppBrowser.open).toHaveBeenCalledWith(
    'https://www.example/a',
    expect.anything(),
  );
});

it('repeats the iOS defaults, which an options object discards', async () => {
  await browser.openUrl('https://www.example/a');

  expect(InAppBrowser.open).toHaveBeenLastCalledWith(
    expect.anything(),
    expect.objectContaining({
      animated: true,
      modalEnabled: true,
      dismissButtonStyle: 'close',
    }),
  );
});

it('falls back to the system browser when the sheet rejects', async () => {
  InAppBrowser.open.mockRejectedValueOnce(
    new Error('Another InAppBrowser is already being presented.'),
  );

  await browser.openUrl('https://www.example/b');

  expect(Linking.openURL.mock.calls).toEqual([['https://www.example/b']]);
});

describe('close', () => {
  beforeEach(() => InAppBrowser.close.mockReset());

  it('dismisses an open sheet', async () => {
    InAppBrowser.open.mockReturnValueOnce(
      new Promise(resolve => InAppBrowser.close.mockImplementation(resolve)),
    );
    browser.openUrl('https://www.example/a');

    browser.close();

    expect(InAppBrowser.close).toHaveBeenCalled();
  });

  it('dismisses no other view controller after the sheet has closed', async () => {
    await browser.openUrl('https://www.example/a');

    browser.close();

    expect(InAppBrowser.close).not.toHaveBeenCalled();
  });
});

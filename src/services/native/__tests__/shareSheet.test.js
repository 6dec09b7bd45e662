import Share from 'react-native-share';
import {shareSheet} from '../shareSheet';

// The user cancels every share, which the library rejects by default.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {dismissedAction: true};
  }),
}));

const LINK = {title: 'Harvest', url: 'https://api.example/articles/1'};
const IMAGE_URI = 'file:///caches/card.png';

it('shares a link with its title as the message and the subject', async () => {
  await shareSheet.shareLink(LINK);

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      url: LINK.url,
      message: 'Harvest',
      subject: 'Harvest',
    }),
  );
});

it('shares an image without any text', async () => {
  await shareSheet.shareImage(IMAGE_URI);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: IMAGE_URI,
    type: 'image/png',
    failOnCancel: false,
  });
});

it.each([
  ['shareLink', LINK],
  ['shareImage', IMAGE_URI],
])('%s resolves when the user cancels', async (functionName, content) => {
  await expect(shareSheet[functionName](content)).resolves.toEqual({
    dismissedAction: true,
  });
});

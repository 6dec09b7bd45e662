import {setUpTestApp} from '../../../../test/support/testApp';
import {findText, pressButton, pressRole} from '../../../../test/support/user';

const app = setUpTestApp();

beforeEach(async () => {
  await app.launch();
  await pressButton('More');
});

it.each([
  ['Registration', 'https://www.example/register'],
  ['Presentations', 'https://www.example/presentations'],
  ['Catalog', 'https://www.example/catalog'],
])('opens %s at its configured URL', async (label, url) => {
  await pressRole('link', label);

  expect(app.adapters.browser.openedUrls).toEqual([url]);
});

it("shows the app's version", async () => {
  expect(await findText('Version 1.2.3')).toBeOnTheScreen();
});

describe('Help', () => {
  beforeEach(() => pressButton('Help'));

  it.each([
    ['How do I read without a connection?', /stays on your phone for 30 days/],
    ['Why is some content in English?', /under More in English/],
    ['How do I share an event or an article?', /lead to your shop/],
  ])('expands "%s" to its answer', async (question, answer) => {
    await pressButton(question);

    expect(await findText(answer)).toBeOnTheScreen();
  });

  it('shows the health disclaimer', async () => {
    expect(await findText(/not a medical device/)).toBeOnTheScreen();
  });

  it('opens the support page', async () => {
    await pressRole('link', 'Contact support');

    expect(app.adapters.browser.openedUrls).toEqual([
      'https://www.example/support',
    ]);
  });
});

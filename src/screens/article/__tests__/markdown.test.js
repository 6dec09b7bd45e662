import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {launchOnArticle} from '../../../../test/support/articles';
import {setUpTestApp} from '../../../../test/support/testApp';
import {findRole, findText, pressRole} from '../../../../test/support/user';

const app = setUpTestApp();

const renderMarkdown = bodyMarkdown => launchOnArticle(app, {bodyMarkdown});

it('marks a heading', async () => {
  await renderMarkdown('## Picked by hand');

  expect(await findRole('heading', 'Picked by hand')).toBeOnTheScreen();
});

it('draws a divider in addition to the one below the title', async () => {
  await renderMarkdown('---\n\nAfter');

  await findText('After');
  expect(screen.getAllByTestId('leaf-divider')).toHaveLength(2);
});

it('numbers an ordered list inside a bullet list', async () => {
  await renderMarkdown('- Steps\n  1. Pick\n  2. Dry');

  await findText('Dry');
  expect(screen.getByTestId('article-body')).toHaveTextContent(
    /•Steps1\.Pick2\.Dry/,
  );
});

it('sets a quote in italics', async () => {
  await renderMarkdown('> Slowly');

  expect(await findText('Slowly')).toHaveStyle({fontStyle: 'italic'});
});

it('renders the cells of a table', async () => {
  await renderMarkdown('| Tea | Time |\n| - | - |\n| Linden | 5 min |');

  expect(await findText('5 min')).toBeOnTheScreen();
});

it('keeps raw HTML as text', async () => {
  await renderMarkdown('<b onclick="x()">bold</b>');

  expect(await findText('<b onclick="x()">bold</b>')).toBeOnTheScreen();
});

it.each(['https://shop.example/a', 'http://shop.example/a'])(
  'opens %s in the browser',
  async url => {
    await renderMarkdown(`[Link](${url})`);

    await pressRole('link', 'Link');

    expect(app.adapters.browser.openedUrls).toEqual([url]);
  },
);

it.each(['mailto:hello@shop.example', 'tel:+420123456'])(
  'hands %s to the system',
  async url => {
    await renderMarkdown(`[Link](${url})`);

    await pressRole('link', 'Link');

    expect(Linking.openURL).toHaveBeenLastCalledWith(url);
  },
);

it.each(['sms:123', 'intent://scan', 'file:///a'])(
  'creates no link for %s',
  async url => {
    await renderMarkdown(`[Link](${url})`);

    await findText(/Link/);
    expect(screen.queryByRole('link')).not.toBeOnTheScreen();
  },
);

it('shows a toast when no app opens a link', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
  await renderMarkdown('[Link](tel:123)');

  await pressRole('link', 'Link');

  expect(
    await findText('No app on this phone can open this link.'),
  ).toBeOnTheScreen();
});

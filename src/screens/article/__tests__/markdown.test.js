import {readFileSync} from 'node:fs';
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

it('draws a divider in addition to those before and after the body', async () => {
  await renderMarkdown('---\n\nAfter');

  await findText('After');
  expect(screen.getAllByTestId('leaf-divider')).toHaveLength(3);
});

it('shows the written numbers of an ordered list', async () => {
  await renderMarkdown('18. September\n2. Oktober');

  await findText('Oktober');
  expect(screen.getByTestId('article-body')).toHaveTextContent(
    /18\.September2\.Oktober/,
  );
});

it('shows typed text character for character', async () => {
  const typedText = readFileSync('server/test/samples/typed-text.txt', 'utf8');

  await renderMarkdown(String.raw`18\. September: Verkostung
2\. Oktober: Webinar
30\. Oktober: Erntefest
1\. 5. 2027 öffnet der Laden.
Liebe Kund\*innen und Berater\*innen, der Tee ist fertig.Es gibt genug.
\* Nur solange der Vorrat reicht.`);

  await findText(/Verkostung/);
  expect(screen.getByTestId('article-body')).toHaveTextContent(
    typedText.trim(),
    {exact: false, normalizer: text => text},
  );
});

it('does not scroll to selectable text that takes the focus', async () => {
  await renderMarkdown('Body text');

  expect(screen.getByTestId('article-body')).toHaveProp(
    'scrollsChildToFocus',
    false,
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

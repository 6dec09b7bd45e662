import {screen} from '@testing-library/react-native';
import {
  launchOnArticle,
  scrollArticleTo,
} from '../../../../test/support/articles';
import {setUpTestApp} from '../../../../test/support/testApp';
import {advanceTime} from '../../../../test/support/time';

const app = setUpTestApp();

const buildLines = (count, buildLine) =>
  Array.from({length: count}, (_, index) => buildLine(index + 1)).join('\n');

const renderMarkdown = async bodyMarkdown => {
  await launchOnArticle(app, {bodyMarkdown});
  await advanceTime(100);
  return screen.getByTestId('article-body');
};

it.each([
  ['list', buildLines(3000, number => `- Line ${number}.`)],
  ['nested list', `- A\n${buildLines(3000, number => `  - Line ${number}.`)}`],
  ['quote', buildLines(3000, number => `> Line ${number}.\n>`)],
  ['paragraph', buildLines(3000, number => `Line ${number}.`)],
])('renders only the start of a %s of 3,000 lines', async (name, markdown) => {
  const body = await renderMarkdown(markdown);

  expect(body).toHaveTextContent(/Line 1\./);
  expect(body).not.toHaveTextContent(/Line 1500\./);
});

it('renders the end of a long list after scrolling there', async () => {
  const body = await renderMarkdown(
    buildLines(700, number => `${number}. Line`),
  );

  await scrollArticleTo(4300);

  expect(body).toHaveTextContent(/699\.Line700\.Line/);
});

it('repeats the header row in each part of a long table', async () => {
  await renderMarkdown(`Tea|Time\n-|-\n${buildLines(130, () => 'Linden|5')}`);

  expect(screen.getAllByText('Time')).toHaveLength(2);
});

it('shows a table of 255 columns as its source text', async () => {
  const headerRow = '|a'.repeat(255);

  const body = await renderMarkdown(
    `${headerRow}\n${'|-'.repeat(255)}\n${buildLines(250, () => 'b')}`,
  );

  expect(body).toHaveTextContent(headerRow, {exact: false});
});

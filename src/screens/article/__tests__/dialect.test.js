import {fireEvent, render, screen} from '@testing-library/react-native';
import fc from 'fast-check';
import {StyleSheet} from 'react-native';
import cases from '../../../../server/test/support/markdownCases.json';
import {PALETTES} from '../../../constants/tokens';
import {extractNodeText, extractPlainText} from '../../../utils/markdown';
import {createMarkdownRenderer} from '../markdown/createMarkdownRenderer';
import {parseArticleBody} from '../markdown/parseArticleBody';

jest.mock('../components/ArticlePhoto', () => 'Figure');
jest.mock('../components/ArticleVideo', () => 'Figure');

const parseNodes = bodyMarkdown =>
  parseArticleBody({bodyMarkdown, videoUrls: []}).blocks.map(({node}) => node);

const renderMarkdown = (markdown, onLinkPress) => {
  const renderer = createMarkdownRenderer({
    colors: PALETTES.dark,
    fontSize: 'm',
    onLinkPress,
  });
  return render(renderer.render(parseNodes(markdown)));
};

const readText = element =>
  typeof element === 'string'
    ? element
    : (element.children ?? []).map(readText).join('');

/** Selectable text ends a line. Other text is a list marker, which starts one. */
const readLines = element => {
  if (element.type === 'Text') {
    return readText(element) + (element.props.selectable ? '\n' : ' ');
  }
  return (element.children ?? []).map(readLines).join('');
};

/** An emphasis is a Text around other Text elements. */
const listEmphasizedTexts = (property, value) =>
  screen.root
    .findAll(
      ({type, props, children}) =>
        type === 'Text' &&
        typeof children[0] === 'object' &&
        StyleSheet.flatten(props.style)?.[property] === value,
    )
    .map(readText);

it.each(cases)('$description', ({markdown, expected}) => {
  const onLinkPress = jest.fn();

  renderMarkdown(markdown, onLinkPress);

  expect({
    lines: readLines(screen.toJSON()).split('\n').filter(Boolean),
    links: screen.queryAllByRole('link').map(link => {
      fireEvent.press(link);
      return {text: readText(link), url: onLinkPress.mock.lastCall[0]};
    }),
    bold: listEmphasizedTexts('fontWeight', 'bold'),
    italic: listEmphasizedTexts('fontStyle', 'italic'),
    media: screen.root.findAllByType('Figure').map(({props}) => props),
  }).toEqual(expected);
});

it('keeps an emphasis across a hard line break', () => {
  renderMarkdown('**Linden Street 4\\\nPrague**');

  expect(listEmphasizedTexts('fontWeight', 'bold')).toEqual([
    'Linden Street 4\nPrague',
  ]);
});

it('loses no text when it divides a body into blocks', () => {
  const lineArbitrary = fc
    .tuple(
      fc.constantFrom(
        '',
        '\n',
        '- ',
        '  - ',
        '7. ',
        '> ',
        '> - ',
        '\na|b\n-|-\n',
      ),
      fc.constantFrom(
        'tea',
        '**mint** leaf',
        'cup|pot',
        '![Barn](/media/a.jpg)',
      ),
      fc.integer({min: 1, max: 150}),
    )
    .map(([prefix, text, count]) => `${prefix}${text}\n`.repeat(count));
  const listWords = text => text.match(/\S+/g);
  const isNotHeaderCell = word => !['a', 'b'].includes(word);

  fc.assert(
    fc.property(
      fc.array(lineArbitrary, {minLength: 1, maxLength: 4}),
      lines => {
        const markdown = lines.join('');
        const blockText = parseNodes(markdown).map(extractNodeText).join(' ');

        expect(listWords(blockText).filter(isNotHeaderCell)).toEqual(
          listWords(extractPlainText(markdown)).filter(isNotHeaderCell),
        );
      },
    ),
    {seed: 1, numRuns: 50},
  );
});

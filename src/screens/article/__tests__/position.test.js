import {act, screen} from '@testing-library/react-native';
import {ScrollView, StyleSheet} from 'react-native';
import {
  correctNewsletter,
  launchOnArticle,
  LONG_BODY,
  scrollArticleTo,
} from '../../../../test/support/articles';
import {buildNewsletter} from '../../../../test/support/builders';
import {setUpTestApp} from '../../../../test/support/testApp';
import {advanceTime} from '../../../../test/support/time';
import {findRole, findText, pressButton} from '../../../../test/support/user';
import {positionRecorded} from '../../../store/articles/readingSlice';

const app = setUpTestApp();
const {scrollTo} = ScrollView.prototype;

let newsletter;

const getCellTop = element =>
  StyleSheet.flatten(element.props.style)?.top ?? getCellTop(element.parent);

/**
 * Resolves to how far the reader has scrolled past the top of paragraph 12, or
 * to undefined when it stays at its start.
 */
const readRestoredOffset = async () => {
  await findRole('button', 'Text size');
  // React renders only between two calls, and the list needs several renders.
  for (let frameIndex = 0; frameIndex < 25; frameIndex++) {
    await advanceTime(16);
  }
  const [target] = scrollTo.mock.lastCall ?? [];
  return target && target.y - getCellTop(screen.getByText(/^\w+ 12 /));
};

const reopenArticle = () => pressButton('Excerpt');

beforeEach(async () => {
  newsletter = await launchOnArticle(app, {
    excerpt: 'Excerpt',
    bodyMarkdown: LONG_BODY,
  });
  await advanceTime(500);
  // The header and 11 paragraphs take 1,200 dp.
  await scrollArticleTo(1230);
  scrollTo.mockClear();
});

it('returns to the position after leaving', async () => {
  await pressButton('Back');
  await advanceTime(1000);

  await reopenArticle();

  expect(await readRestoredOffset()).toBeCloseTo(30);
});

it('returns to the position after a restart', async () => {
  await advanceTime(500);
  await app.restart();

  await reopenArticle();

  expect(await readRestoredOffset()).toBeCloseTo(30);
});

it('returns to the position after a font size change', async () => {
  await pressButton('Text size');
  await pressButton('Text size');

  expect(await readRestoredOffset()).toBeCloseTo(30);
});

it('follows its paragraph when a correction inserts two above it', async () => {
  correctNewsletter(newsletter, {bodyMarkdown: `New\n\nNewer\n\n${LONG_BODY}`});

  await app.returnToForeground();

  expect(await readRestoredOffset()).toBeCloseTo(30);
});

it('stays at its paragraph when a correction rewords it', async () => {
  correctNewsletter(newsletter, {
    bodyMarkdown: LONG_BODY.replaceAll('Paragraph', 'Section'),
  });

  await app.returnToForeground();

  expect(await readRestoredOffset()).toBeCloseTo(30);
});

it('shows a correction that ends before the position', async () => {
  correctNewsletter(newsletter, {bodyMarkdown: 'Shortened'});

  await app.returnToForeground();

  expect(await findText('Shortened')).toBeOnTheScreen();
});

it('opens at the start after it was read to its very end', async () => {
  await scrollArticleTo(2300);
  await pressButton('Back');
  await advanceTime(1000);

  await reopenArticle();

  expect(await readRestoredOffset()).toBeUndefined();
});

it.each([
  {laterCount: 49, expectedOffset: expect.closeTo(30), outcome: 'keeps'},
  {laterCount: 50, expectedOffset: undefined, outcome: 'drops'},
])(
  '$outcome the position after $laterCount other articles',
  async ({laterCount, expectedOffset}) => {
    await pressButton('Back');
    await advanceTime(1000);
    await act(async () => {
      for (let index = 0; index < laterCount; index++) {
        app.store.dispatch(
          positionRecorded({
            newsletter: buildNewsletter(),
            anchor: null,
            progress: 1,
            readingMinutes: 1,
          }),
        );
      }
    });

    await reopenArticle();

    expect(await readRestoredOffset()).toEqual(expectedOffset);
  },
);

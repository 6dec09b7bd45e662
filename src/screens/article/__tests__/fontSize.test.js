import {fireEvent, screen} from '@testing-library/react-native';
import {launchOnArticle} from '../../../../test/support/articles';
import {setUpTestApp} from '../../../../test/support/testApp';
import {pressButton, pressRole} from '../../../../test/support/user';

const app = setUpTestApp();

describe('font size', () => {
  beforeEach(() => launchOnArticle(app, {bodyMarkdown: 'Body text'}));

  it.each([
    {pressCount: 1, fontSize: 17},
    {pressCount: 2, fontSize: 21.25},
    {pressCount: 3, fontSize: 15.3},
  ])(
    'is $fontSize after $pressCount presses on "Aa"',
    async ({pressCount, fontSize}) => {
      for (let index = 0; index < pressCount; index++) {
        await pressButton('Text size');
      }

      expect(screen.getByText('Body text')).toHaveStyle({fontSize});
    },
  );

  it('follows the choice in the size bar', async () => {
    await pressButton('Text size');

    await pressRole('radio', 'Small');

    expect(screen.getByText('Body text')).toHaveStyle({fontSize: 15.3});
  });

  it('closes its bar on scrolling', async () => {
    await pressButton('Text size');

    fireEvent(screen.getByTestId('article-body'), 'scrollBeginDrag');

    expect(screen.queryByText('Medium')).not.toBeOnTheScreen();
  });
});

import {screen} from '@testing-library/react-native';
import {buildAdviceEntry} from '../../../../test/support/builders';
import {setUpTestApp} from '../../../../test/support/testApp';
import {
  findText,
  openMoreEntry,
  pressButton,
} from '../../../../test/support/user';

const app = setUpTestApp();

beforeEach(async () => {
  app.backend.content.advice = [
    buildAdviceEntry({question: 'How do I store tea?', answer: 'In its tin.'}),
  ];
  await app.launch();
  await openMoreEntry('Advice');
  await findText('How do I store tea?');
});

it('expands a question to its answer', async () => {
  await pressButton('How do I store tea?');

  expect(screen.getByText('In its tin.')).toBeOnTheScreen();
});

it('collapses the answer on a second press', async () => {
  await pressButton('How do I store tea?');
  await pressButton('How do I store tea?');

  expect(screen.queryByText('In its tin.')).not.toBeOnTheScreen();
});

it("sets answers in the reader's font size", async () => {
  await pressButton('Text size');
  await pressButton('Text size');

  await pressButton('How do I store tea?');

  expect(screen.getByText('In its tin.')).toHaveStyle({fontSize: 21.25});
});

it('shows the disclaimer', () => {
  expect(
    screen.getByText('For health advice, consult a qualified professional.'),
  ).toBeOnTheScreen();
});

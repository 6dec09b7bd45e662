import {screen} from '@testing-library/react-native';
import {buildNewsletter} from '../../../../test/support/builders';
import {emitDeviceEvent} from '../../../../test/support/deviceEvents';
import {buildDatedItems, scrollListToRow} from '../../../../test/support/lists';
import {setUpTestApp} from '../../../../test/support/testApp';
import {
  findText,
  pullToRefresh,
  typeSearch,
  waitForTextRemoval,
} from '../../../../test/support/user';

const app = setUpTestApp();

const findLayoutHandler = element =>
  element.props.onLayout ?? findLayoutHandler(element.parent);

beforeEach(async () => {
  app.backend.content.newsletters = [
    buildNewsletter({title: 'First article'}),
    buildNewsletter({title: 'Last article'}),
  ];
  await app.launch();
  await findText('Last article');
});

it('ignores the layout event of a row that arrives after the list shrank', async () => {
  const handleLayout = findLayoutHandler(screen.getByText('Last article'));
  app.backend.content.newsletters.shift();
  await pullToRefresh();
  await waitForTextRemoval('First article');

  expect(() =>
    handleLayout({nativeEvent: {layout: {width: 400, height: 112}}}),
  ).not.toThrow();
});

describe('"no results" under an open keyboard', () => {
  beforeEach(async () => {
    await emitDeviceEvent('keyboardDidShow', {endCoordinates: {height: 300}});
    await typeSearch('rosehip');
    await findText('Nothing for “rosehip”');
  });

  afterEach(() => emitDeviceEvent('keyboardDidHide'));

  it('is centered above the keyboard', () => {
    const {contentContainerStyle} = screen.getByTestId('content-list').props;

    expect(contentContainerStyle.paddingBottom).toBeGreaterThanOrEqual(300);
  });

  it('has no artwork', () => {
    expect(screen.queryByTestId('empty-state-artwork')).not.toBeOnTheScreen();
  });

  it('gets its artwork when the keyboard closes', async () => {
    await emitDeviceEvent('keyboardDidHide');

    expect(screen.getByTestId('empty-state-artwork')).toBeOnTheScreen();
  });
});

it('loads the next page when the end is reached during a refresh', async () => {
  app.backend.content.newsletters = buildDatedItems(25, number =>
    buildNewsletter({title: `Article ${number}`}),
  );
  await pullToRefresh();
  await findText('Article 1');
  app.backend.delayMs = 1000;
  await app.restart();
  await findText('Article 1');

  await scrollListToRow(18);

  expect(await findText('Article 21')).toBeOnTheScreen();
});

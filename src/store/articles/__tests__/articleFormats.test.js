// Phones hold data in this format, so later releases must open it. Never edit the fixture.
import {ScrollView} from 'react-native';
import {storeJsonFiles, storeSlice} from '../../../../test/support/storage';
import {setUpTestApp} from '../../../../test/support/testApp';
import {advanceTime} from '../../../../test/support/time';
import {
  findRole,
  findText,
  pressButton,
  pressRole,
} from '../../../../test/support/user';
import {BAR_HEIGHT} from '../../../constants/tokens';
import {files, slices} from './articleFormatVersion2.json';

const app = setUpTestApp();

beforeEach(async () => {
  for (const [key, {fields, version}] of Object.entries(slices)) {
    storeSlice(app, key, fields, version);
  }
  storeJsonFiles(app, files);
  await app.setAirplaneMode(true);
  await app.launch();
});

it('opens a saved article with its withdrawn mark', async () => {
  await pressRole('checkbox', 'Saved');

  expect(await findRole('button', 'Saved article')).toHaveTextContent(
    /No longer available/,
  );
});

it('opens the reading progress', async () => {
  expect(await findText('2 min left')).toBeOnTheScreen();
});

it('opens the download', async () => {
  await pressButton('Continue reading');

  expect(await findText('Stored body')).toBeOnTheScreen();
});

it('finds the block of the stored key', async () => {
  await pressButton('Continue reading');
  await findText('Stored body');
  await advanceTime(500);

  // The middle of the third block, in a list whose blocks are 100 dp high.
  expect(ScrollView.prototype.scrollTo.mock.lastCall[0].y).toBe(
    250 - BAR_HEIGHT,
  );
});

import {basename} from 'node:path';
import {setUpTestApp} from '../../../test/support/testApp';

const app = setUpTestApp();

const listEvaluatedScreens = () =>
  Object.keys(require.cache)
    .filter(modulePath => /src.screens.*Screen\.js$/.test(modulePath))
    .map(modulePath => basename(modulePath));

it('evaluates only the News screen at launch', async () => {
  await app.launch();

  expect(listEvaluatedScreens()).toEqual(['NewsScreen.js']);
});

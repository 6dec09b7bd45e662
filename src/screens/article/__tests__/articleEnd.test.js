import {act, screen} from '@testing-library/react-native';
import {
  launchOnArticle,
  waitForArticleRequest,
} from '../../../../test/support/articles';
import {buildNewsletter, buildProfile} from '../../../../test/support/builders';
import {setUpTestApp} from '../../../../test/support/testApp';
import {waitForPromise} from '../../../../test/support/time';
import {findRole, findText, pressButton} from '../../../../test/support/user';
import {downloadArticle} from '../../../store/articles/downloadThunks';
import {profileApi} from '../../../store/studio/profileApi';
import {memberIdEdited} from '../../../store/studio/studioDraftSlice';

const app = setUpTestApp();

describe.each(['Share', 'Share article'])('"%s"', buttonName => {
  it('sends the title and the public page', async () => {
    const {id} = await launchOnArticle(app, {title: 'Harvest'});

    await pressButton(buttonName);

    expect(app.adapters.shareSheet.sharedLinks).toEqual([
      {title: 'Harvest', url: `${app.backend.url}/articles/${id}`},
    ]);
  });

  it('credits the member whose profile Studio has found', async () => {
    app.backend.content.profiles = [buildProfile({memberId: 'AB1234'})];
    const {id} = await launchOnArticle(app);
    await act(async () => app.store.dispatch(memberIdEdited('AB1234')));
    await waitForPromise(
      app.store.dispatch(profileApi.endpoints.getProfile.initiate('AB1234')),
    );

    await pressButton(buttonName);

    expect(app.adapters.shareSheet.sharedLinks[0].url).toBe(
      `${app.backend.url}/articles/${id}?member=AB1234`,
    );
  });
});

describe('Read next', () => {
  const listOfferedTitles = async () => {
    await findRole('heading', 'Read next');
    return screen.getAllByText(/^Other /).map(text => text.props.children);
  };

  beforeEach(async () => {
    app.backend.content.newsletters = [
      buildNewsletter({title: 'Current', topic: 'Tea'}),
      buildNewsletter({title: 'Other 1', topic: 'Craft'}),
      buildNewsletter({title: 'Other 2', topic: 'Craft'}),
      buildNewsletter({title: 'Other 3', topic: 'Craft'}),
      buildNewsletter({title: 'Other 4', topic: 'Craft'}),
      buildNewsletter({title: 'Other 5', topic: 'Tea', bodyMarkdown: 'Fifth'}),
    ];
    await app.launch();
    await findText('Current');
  });

  it('offers the same topic first, and then the newest', async () => {
    await pressButton('Current');

    expect(await listOfferedTitles()).toEqual(['Other 5', 'Other 1']);
  });

  it('prefers unread articles', async () => {
    await pressButton('Other 5');
    await findText('Fifth');
    await pressButton('Back');

    await pressButton('Current');

    expect(await listOfferedTitles()).toEqual(['Other 1', 'Other 2']);
  });

  it('offers only downloads while offline', async () => {
    await act(() =>
      app.store.dispatch(downloadArticle(app.backend.content.newsletters[3])),
    );
    await pressButton('Current');
    await findText('Read next');

    await app.setAirplaneMode(true);

    expect(await listOfferedTitles()).toEqual(['Other 3']);
  });

  it('opens an offered article without waiting for the server', async () => {
    await pressButton('Current');
    await waitForArticleRequest(app, app.backend.content.newsletters[5]);
    app.backend.delayMs = 60_000;

    await pressButton('Other 5');

    expect(await findText('Fifth')).toBeOnTheScreen();
  });
});

it('omits Read next when there is no other article', async () => {
  await launchOnArticle(app);

  await findRole('button', 'Share article');
  expect(screen.queryByText('Read next')).not.toBeOnTheScreen();
});

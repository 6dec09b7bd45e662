import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {
  getExportButton,
  getQrLink,
  openStudio,
  openStudioAsMember,
  queryCardText,
  typeInField,
} from '../../../../../test/support/studio';
import {setUpTestApp} from '../../../../../test/support/testApp';
import {advanceTime, waitUntil} from '../../../../../test/support/time';
import {findText} from '../../../../../test/support/user';
import {contentApi} from '../../../../store/api/contentApi';
import {selectFoundMemberId} from '../../../../store/studio/studioDraftSlice';

const app = setUpTestApp();

const ID_FORMAT_ERROR = 'Use 4–20 letters or digits.';

const getProfileRequests = () =>
  app.backend.requests.filter(request => request.includes('/profiles/'));

describe('the member ID', () => {
  it.each([
    ['tl 48201', 'TL48201'],
    ['#TL-48201', 'TL48201'],
    ['ＴＬ４８２０１', 'TL48201'],
    ['\u200ETL\u200B48201\uFEFF', 'TL48201'],
    ['001234', '001234'],
  ])('%j is looked up as %s', async (typedId, memberId) => {
    await openStudio(app, {profiles: [{memberId, displayName: 'Clara Novak'}]});

    await typeInField('Member ID', typedId);

    await findText('Clara Novak');
    expect(getProfileRequests()).toEqual([`GET /profiles/${memberId}`]);
  });

  it.each(['123', 'clara@example.com', 'A'.repeat(21)])(
    '%j is a format error and sends no request',
    async typedId => {
      await openStudio(app);

      await typeInField('Member ID', typedId);
      await advanceTime(5000);

      expect(
        screen.getByRole('alert', {name: ID_FORMAT_ERROR}),
      ).toBeOnTheScreen();
      expect(getProfileRequests()).toEqual([]);
    },
  );

  it('is required for an export', async () => {
    await openStudio(app);

    expect(getExportButton()).toBeDisabled();
  });

  it('announces a format error only once the field loses focus', async () => {
    const announce = AccessibilityInfo.announceForAccessibility.mockClear();
    await openStudio(app);
    fireEvent(screen.getByLabelText('Member ID'), 'focus');
    await typeInField('Member ID', 'TL');
    expect(announce).not.toHaveBeenCalledWith(ID_FORMAT_ERROR);

    fireEvent(screen.getByLabelText('Member ID'), 'blur');

    expect(announce).toHaveBeenCalledWith(ID_FORMAT_ERROR);
  });

  it('is looked up once after continuous typing', async () => {
    await openStudio(app, {
      profiles: [{memberId: 'AB1234', displayName: 'Anna Berg'}],
    });

    for (const typedId of ['AB12', 'AB123', 'AB1234']) {
      await typeInField('Member ID', typedId);
      await advanceTime(300);
    }

    await findText('Anna Berg');
    expect(getProfileRequests()).toEqual(['GET /profiles/AB1234']);
  });

  it('removes the previous member from the card as soon as it is edited', async () => {
    await openStudioAsMember(app, {profile: {displayName: 'Anna Berg'}});

    await typeInField('Member ID', 'CD5678');

    expect(queryCardText('Anna Berg')).toBeNull();
  });

  it('blocks the export as soon as it is edited', async () => {
    await openStudioAsMember(app, {profile: {displayName: 'Anna Berg'}});

    await typeInField('Member ID', 'CD5678');

    expect(getExportButton()).toBeDisabled();
  });

  it('ignores a late response for an earlier ID', async () => {
    let sendLateResponse;
    await openStudio(app, {
      profiles: [
        {memberId: 'SLOW1', referralUrl: 'https://shop.example/slow'},
        {
          memberId: 'FAST1',
          displayName: 'Fast',
          referralUrl: 'https://shop.example/fast',
        },
      ],
    });
    app.backend.interceptor = (request, response, next) =>
      request.url.endsWith('SLOW1') ? (sendLateResponse = next) : next();
    await typeInField('Member ID', 'SLOW1');
    await waitUntil(() => expect(sendLateResponse).toBeDefined());
    await typeInField('Member ID', 'FAST1');
    await findText('Fast');

    sendLateResponse();
    const selectLateQuery = contentApi.endpoints.getProfile.select('SLOW1');
    await waitUntil(() =>
      expect(selectLateQuery(app.store.getState()).isSuccess).toBe(true),
    );

    expect(getQrLink()).toBe('https://shop.example/fast');
  });

  it('is looked up again when the connection returns', async () => {
    await openStudio(app, {
      profiles: [{memberId: 'AB1234', displayName: 'Anna Berg'}],
    });
    await app.setAirplaneMode(true);
    await typeInField('Member ID', 'AB1234');
    await findText(/We can’t reach your profile/);

    await app.setAirplaneMode(false);

    expect(await findText('Anna Berg')).toBeOnTheScreen();
  });
});

it('does not restore a removed member when a later lookup fails', async () => {
  await openStudioAsMember(app, {profile: {displayName: 'Anna Berg'}});
  app.backend.content.profiles = [];
  await app.returnToForeground();
  await findText(/^Profile not found/);
  app.backend.failureStatus = 500;

  await app.returnToForeground();

  await waitUntil(() =>
    expect(app.adapters.crashReporter.errors).toContainEqual(
      new Error('GET /profiles/{memberId} failed: 500'),
    ),
  );
  expect(queryCardText('Anna Berg')).toBeNull();
});

describe('the member ID for shared links', () => {
  const getFoundMemberId = () => selectFoundMemberId(app.store.getState());

  beforeEach(() => openStudioAsMember(app, {profile: {memberId: 'AB1234'}}));

  it('survives a restart', async () => {
    await app.restart();

    expect(getFoundMemberId()).toBe('AB1234');
  });

  it('is cleared when the server has no such member', async () => {
    app.backend.content.profiles = [];

    await app.returnToForeground();

    await waitUntil(() => expect(getFoundMemberId()).toBeNull());
  });

  it('is cleared with the field', async () => {
    await typeInField('Member ID', '');

    expect(getFoundMemberId()).toBeNull();
  });
});

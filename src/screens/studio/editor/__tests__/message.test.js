import {screen} from '@testing-library/react-native';
import {
  chooseCardLanguage,
  getExportButton,
  openStudioAsMember,
  queryCardText,
  restartInStudio,
  typeInField,
} from '../../../../../test/support/studio';
import {setUpTestApp} from '../../../../../test/support/testApp';
import {advanceTime} from '../../../../../test/support/time';
import {findRole, findText, pressRole} from '../../../../../test/support/user';

const app = setUpTestApp();

const typeMessage = text => typeInField('Personal message', text);

const getMessageField = () => screen.getByLabelText('Personal message');

describe('the message', () => {
  beforeEach(() => openStudioAsMember(app));

  it('counts an emoji as one character', async () => {
    await typeMessage('Hi 👨‍👩‍👧‍👦🇨🇿');

    expect(screen.getByText('5 / 80')).toBeOnTheScreen();
  });

  it('may have 80 emoji', async () => {
    await typeMessage('👨‍👩‍👧‍👦'.repeat(80));

    expect(getExportButton()).toBeEnabled();
  });

  it.each([
    ['81 characters', 'a'.repeat(81)],
    ['four lines', 'a\nb\nc\nd'],
  ])('with %s names its limit and blocks the export', async (name, text) => {
    await typeMessage(text);

    expect(
      screen.getByRole('alert', {
        name: 'Use up to 80 characters in up to three lines.',
      }),
    ).toBeOnTheScreen();
    expect(getExportButton()).toBeDisabled();
  });

  it('keeps its line breaks on the card', async () => {
    await typeMessage('Lipová 12\n555 010 482');

    expect(queryCardText(/^Lipová/).children).toEqual([
      'Lipová 12\n555 010 482',
    ]);
  });

  it('shows markup as it was typed', async () => {
    await typeMessage('<accent>{{id}}');

    expect(queryCardText('<accent>{{id}}')).not.toBeNull();
  });

  it('is not carried to another card type', async () => {
    await typeMessage('Come along');

    await pressRole('radio', 'Business card');

    expect(queryCardText('Come along')).toBeNull();
  });

  it('returns with its card type', async () => {
    await typeMessage('Come along');
    await pressRole('radio', 'Business card');
    await typeMessage('Call me');

    await pressRole('radio', 'Invitation');

    expect(getMessageField()).toHaveTextContent('Come along');
  });
});

describe('a claim', () => {
  beforeEach(async () => {
    app.backend.content.claimTermsByLang = {en: ['cure*'], de: ['heil*']};
    await openStudioAsMember(app);
  });

  it('is named in a warning that does not block the export', async () => {
    await typeMessage('Tea cured me');

    await findRole('alert', '“cured” may read as a health or income claim');
    expect(getExportButton()).toBeEnabled();
  });

  it('is underlined in the field', async () => {
    await typeMessage('Tea cured me');

    expect(await findText('cured')).toHaveStyle({
      textDecorationLine: 'underline',
    });
  });

  it('is found in both the app’s and the card’s language', async () => {
    await chooseCardLanguage('German');

    await typeMessage('Tee heilt, tea cures');

    expect(await findText(/^“heilt … cures” may read/)).toBeOnTheScreen();
  });

  it('is found offline after a restart', async () => {
    await app.setAirplaneMode(true);
    await restartInStudio(app);

    await typeMessage('Tea cured me');

    expect(await findText(/^“cured” may read/)).toBeOnTheScreen();
  });

  it('is found without a request', async () => {
    app.backend.requests = [];

    await typeMessage('Tea cured me');
    await advanceTime(1000);

    expect(app.backend.requests).toEqual([]);
  });
});

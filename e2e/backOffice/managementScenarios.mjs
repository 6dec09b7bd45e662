// The scenarios of media, members, the team and the claim terms.
import {buildSampleFile, PHOTO_FILE} from './fixtures.mjs';
import {createInvitation, switchAccount} from './teamSteps.mjs';

const openAs =
  (role, path) =>
  async ({backOffice}) => {
    await switchAccount(backOffice, role);
    await backOffice.openPage(path);
  };

const openTeam = async ({backOffice}) => {
  await createInvitation(backOffice);
  await backOffice.followLink('Done');
};

export const MANAGEMENT_SCENARIOS = {
  'media picker with a rejected file': async ({backOffice}) => {
    await backOffice.openPage('products/new');
    await backOffice.pressButton('Choose image');
    await backOffice
      .getField('Upload image')
      .setInputFiles(buildSampleFile('typed-text.txt'));
    await backOffice.alert.waitFor();
  },

  'stalled upload': async ({backOffice}) => {
    await backOffice.page.clock.install();
    await backOffice.openPage('media');
    await backOffice.page.waitForLoadState('networkidle');
    await backOffice.page.route('/admin/media', () => {});
    await backOffice.getField('Upload files').setInputFiles(PHOTO_FILE);
    await backOffice.page.getByText('Uploading').waitFor();
    await backOffice.page.clock.fastForward(20_000);
  },

  'team page': openTeam,
  'team invitation form': openAs('administrator', 'team/invite'),

  'team menu': async ({backOffice}) => {
    await openTeam({backOffice});
    await backOffice.page.getByLabel('Actions for editor@example.com').click();
  },

  'team link dialog': async ({backOffice}) => {
    await openTeam({backOffice});
    await backOffice.pressButton('Copy link');
    await backOffice.dialog.waitFor();
  },

  'team invitation opened': async ({backOffice}) =>
    backOffice.page.goto(await createInvitation(backOffice)),

  'team link expired': ({backOffice}) =>
    backOffice.openPage('set-password?token=unknown'),

  'claim terms page': openAs('administrator', 'claim-terms'),

  'claim terms rejected': async ({backOffice}) => {
    await openAs('administrator', 'claim-terms/de')({backOffice});
    await backOffice.fillFields({'Terms, one on each line': 'heilt\n*krebs'});
    await backOffice.pressButton('Save terms');
    await backOffice.page.locator('.field-error').waitFor();
  },

  'role denied': openAs('translator', 'members'),

  'import over the removal limit': async ({backOffice}) => {
    await backOffice.openPage('members/import');
    await backOffice.page.getByLabel('Remove the members').check();
    await backOffice.importMembers(
      'member_id,display_name,referral_url',
      'AB01,Anna,https://example.com',
    );
    await backOffice.alert.waitFor();
  },

  'import problems': async ({backOffice}) => {
    await backOffice.openPage('members/import');
    await backOffice.importMembers(
      'member_id,display_name,referral_url',
      '1.2E+11,Anna,example.com/r/anna',
      'AB02,,https://example.com',
    );
    await backOffice.alert.waitFor();
  },
};

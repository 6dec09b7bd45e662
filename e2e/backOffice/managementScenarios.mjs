// The scenarios of media, members, the team and the claim terms.
import {buildSampleFile, PHOTO_FILE} from './fixtures.mjs';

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

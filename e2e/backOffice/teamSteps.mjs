import {DEMO_ACCOUNTS} from '../../dev/seed/seedEditor.mjs';

/** Signs in as the demo account of `role`. */
export const switchAccount = async (backOffice, role) => {
  const {email, password} = DEMO_ACCOUNTS[role];
  await backOffice.pressButton('Sign out');
  await backOffice.fillFields({Email: email, Password: password});
  await backOffice.pressButton('Sign in');
  await backOffice.page.waitForURL('/admin/newsletters');
};

/** Invites a Polish translator as the administrator, and returns the link. */
export const createInvitation = async backOffice => {
  await switchAccount(backOffice, 'administrator');
  await backOffice.openPage('team/invite');
  await backOffice.fillFields({Email: 'ola@example.com'});
  await backOffice.page.getByLabel('Polish').check();
  await backOffice.pressButton('Create invitation');
  return backOffice.getField('Link').inputValue();
};

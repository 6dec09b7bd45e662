import {
  changePassword,
  generatePassword,
} from '../resources/editors/passwords.js';
import {
  createUnknownEditorError,
  runEditorCommand,
} from './runEditorCommand.js';

await runEditorCommand(async (client, email) => {
  const password = generatePassword();
  if (!(await changePassword(client, {email, password}))) {
    throw createUnknownEditorError(email);
  }
  return {
    activity: {action: 'edited', detail: 'Password reset'},
    output: `Reset the password of ${email} and ended their sessions.\nPassword: ${password}`,
  };
});

import {ConfigError} from '../config.js';
import {
  createEditor,
  generatePassword,
} from '../resources/editors/passwords.js';
import {runEditorCommand} from './runEditorCommand.js';

await runEditorCommand(async (client, email) => {
  const password = generatePassword();
  if (!(await createEditor(client, {email, password}))) {
    throw new ConfigError(
      `The editor ${email} already exists. Use editor:reset-password for a new password.`,
    );
  }
  return {
    activity: {action: 'invited', detail: 'Administrator'},
    output: `Created the administrator ${email}.\nPassword: ${password}`,
  };
});

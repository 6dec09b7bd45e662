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
  console.log(`Created the editor ${email}.\nPassword: ${password}`);
});

import {ConfigError} from '../config.js';
import {findEditorByEmail} from '../resources/editors/repository.js';
import {
  deletePerson,
  LastAdministratorError,
} from '../resources/editors/teamRepository.js';
import {
  createUnknownEditorError,
  runEditorCommand,
} from './runEditorCommand.js';

await runEditorCommand(async (client, email) => {
  const editor = await findEditorByEmail(client, email);
  if (!editor) {
    throw createUnknownEditorError(email);
  }
  try {
    await deletePerson(client, editor.id);
  } catch (error) {
    throw error instanceof LastAdministratorError
      ? new ConfigError(
          `${email} is the last administrator. Add another with editor:create first.`,
        )
      : error;
  }
  return {
    activity: {action: 'deleted', detail: 'Removed from the team'},
    output: `Removed the editor ${email} and ended their sessions.`,
  };
});

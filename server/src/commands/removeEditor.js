import {deleteEditor} from '../resources/editors/repository.js';
import {
  createUnknownEditorError,
  runEditorCommand,
} from './runEditorCommand.js';

await runEditorCommand(async (client, email) => {
  if (!(await deleteEditor(client, email))) {
    throw createUnknownEditorError(email);
  }
  console.log(`Removed the editor ${email} and ended their sessions.`);
});

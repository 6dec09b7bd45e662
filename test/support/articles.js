import {buildNewsletter} from './builders';
import {findRole, findText, pressButton} from './user';

/** Launches `app` with one newsletter, opens it in the reader, and returns it. */
export const launchOnArticle = async (app, fields) => {
  const newsletter = buildNewsletter(fields);
  app.backend.content.newsletters = [newsletter];
  await app.launch();
  await pressButton(newsletter.title);
  await findText(/min read/);
  return newsletter;
};

/** Like `launchOnArticle`, and then downloads the newsletter. */
export const launchAndDownload = async (app, fields) => {
  const newsletter = await launchOnArticle(app, fields);
  await pressButton('Download');
  await findRole('button', /Download again/);
  return newsletter;
};

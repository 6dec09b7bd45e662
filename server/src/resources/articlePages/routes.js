import {fileURLToPath} from 'node:url';
import express from 'express';
import nunjucks from 'nunjucks';
import {renderMarkdown} from '../../text/markdown.js';
import {findPublishedNewsletter} from '../newsletters/repository.js';

const resolveDirectory = name => fileURLToPath(new URL(name, import.meta.url));

const templates = new nunjucks.Environment(
  new nunjucks.FileSystemLoader(resolveDirectory('views')),
  {autoescape: true},
);

/** The public web pages that shared article links open. */
export const createArticlePageRouter = ({config, pool, clock}) => {
  const router = express.Router();
  router.use('/static', express.static(resolveDirectory('static')));

  router.get('/:id', async (request, response) => {
    const newsletter = await findPublishedNewsletter(pool, {
      id: request.params.id,
      now: clock.now(),
    });
    response.set('Cache-Control', 'no-cache');
    if (!newsletter) {
      response.status(404).send(templates.render('unavailable.njk'));
      return;
    }
    response.send(
      templates.render('article.njk', {
        ...newsletter,
        publicUrl: config.publicUrl,
        bodyHtml: renderMarkdown(newsletter.bodyMarkdown),
        formattedDate: new Date(newsletter.publishedAt).toLocaleDateString(
          newsletter.lang,
          {dateStyle: 'long', timeZone: 'UTC'},
        ),
      }),
    );
  });

  return router;
};

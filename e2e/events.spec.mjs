import {fetchItems} from './support/fetchItems.mjs';
import {expect, test} from './support/fixtures.mjs';

test('Add to calendar downloads the event from the server', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openTab('Calendar');
  const requestEvent = page
    .context()
    .waitForEvent('request', request => request.url().includes('.ics'));

  await page.getByRole('button', {name: 'Add to calendar'}).first().click();

  const response = await page.request.get((await requestEvent).url());
  expect(await response.text()).toContain(
    'SUMMARY:Members’ gathering at the Orangery',
  );
});

test('a link opens an event that Calendar does not show', async ({
  app,
  page,
  server,
}) => {
  const [, , thirdEvent] = await fetchItems(server, '/events?lang=en');
  await app.launch();

  await app.receiveLink(`/invitations/${thirdEvent.id}?member=TL48201`);

  await expect(
    page.getByRole('heading', {name: thirdEvent.title}),
  ).toBeVisible();
});

test('a link that arrives during the first launch opens its article afterwards', async ({
  app,
  page,
  server,
}) => {
  const [article] = await fetchItems(server, '/newsletters?lang=de');
  await page.goto('/');
  await app.receiveLink(`/articles/${article.id}`);

  await app.pressButton('I understand');
  await app.pressButton('Not now');

  await expect(page.getByRole('heading', {name: article.title})).toBeVisible();
});

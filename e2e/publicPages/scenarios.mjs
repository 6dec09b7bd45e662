// Each scenario prepares the server, and returns the URL of a public page in `lang`.
import {
  createEvent,
  createProfile,
} from '../../server/test/support/factories.js';
import {fetchItems} from '../support/fetchItems.mjs';

const DAY_MS = 86_400_000;

const fetchFirstId = async (server, path) => {
  const [{id}] = await fetchItems(server, path);
  return id;
};

const addStoreLinks = ({config}) =>
  Object.assign(config, {
    appStoreUrl: 'https://apps.example/tilia',
    playStoreUrl: 'https://play.example/tilia',
  });

export const SCENARIOS = {
  'public-article': async (server, lang) => {
    addStoreLinks(server);
    const id = await fetchFirstId(
      server,
      `/newsletters?lang=${lang}&missingLang=fi`,
    );
    return `/articles/${id}?member=TL48201`;
  },

  'public-event': async (server, lang) => {
    addStoreLinks(server);
    const id = await fetchFirstId(server, '/events');
    return `/invitations/${id}?member=TL48201&lang=${lang}`;
  },

  'public-event-long-text': async server => {
    await createProfile(server, {
      memberId: 'TL10001',
      displayName: 'Αικατερίνη Παπαδημητρακοπούλου-Χατζηγεωργίου',
    });
    const {id} = await createEvent(server, {
      lang: 'el',
      title:
        'Πανευρωπαϊκή συνδιάσκεψη βοτανοκαλλιεργητών και φίλων του τσαγιού',
      location:
        'Συνεδριακό Κέντρο «Ιωάννης Βελλίδης», Λεωφόρος Στρατού 3, Θεσσαλονίκη',
      description: 'Πρόγραμμα:\nΟμιλίες\nΓευσιγνωσία',
      startsAt: new Date(Date.now() + DAY_MS),
      endsAt: new Date(Date.now() + 3 * DAY_MS),
    });
    return `/invitations/${id}?member=TL10001`;
  },

  'public-event-ended': async server => {
    const startsAt = new Date(Date.now() - DAY_MS);
    return `/invitations/${(await createEvent(server, {startsAt})).id}`;
  },

  'public-unavailable': server => {
    addStoreLinks(server);
    return '/articles/withdrawn';
  },

  'public-error': server => {
    server.pool.query = () => Promise.reject(new Error('Query read timeout'));
    return `/articles/${crypto.randomUUID()}`;
  },
};

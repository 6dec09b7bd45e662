// The states of writing, translating, reviewing and restoring content.
import {abortRequest} from '../support/routeHandlers.mjs';
import {expect} from './fixtures.mjs';

const waitForSource = ({page}) =>
  page.locator('.source-field').first().waitFor();

const editOriginal = async backOffice => {
  await backOffice.openItem('newsletters', 'Ten days in June');
  await backOffice.fillFields({
    Excerpt: 'The whole valley blossoms overnight.',
  });
  await backOffice.getField('Text').press('ControlOrMeta+Home');
  await backOffice.page.keyboard.type('It begins on a warm night. ');
  await backOffice.saveWith('Save changes');
};

const openTestimonial = ({backOffice}) =>
  backOffice.openItem('testimonials', 'I had lived on our street');

const eraseTestimonial = async ({backOffice}) => {
  await openTestimonial({backOffice});
  await backOffice.chooseAction('Withdraw consent and erase');
  await backOffice.pressButton('Erase');
  await backOffice.page.getByText('The testimonial was erased').waitFor();
};

export const EDITING_SCENARIOS = {
  'outdated translation': async ({backOffice}) => {
    await editOriginal(backOffice);
    await backOffice.page.goto(backOffice.page.url().replace('=en', '=de'));
    await waitForSource(backOffice);
  },

  'event as a translator sees it': async ({backOffice, server}) => {
    await server.pool.query(
      `UPDATE editors SET role = 'translator', languages = '{de, pl}'`,
    );
    await backOffice.openItem('events', 'Orangery');
    await waitForSource(backOffice);
  },

  'newsletters that need translation': async ({backOffice}) => {
    await editOriginal(backOffice);
    await backOffice.openLanguageTab('Czech');
    await backOffice.getField('Ready').uncheck();
    await backOffice.saveWith('Save changes');
    await backOffice.openPage('newsletters?state=untranslated');
  },

  'event audience': async ({backOffice}) => {
    await backOffice.openItem('events', 'Orangery');
    await backOffice.openDropdown('Audience');
    await backOffice.getField('Czech').check();
  },

  'testimonial with its menu': async ({backOffice}) => {
    await openTestimonial({backOffice});
    await backOffice.page.getByLabel('More actions').click();
  },

  'erased testimonial': eraseTestimonial,
  'save after an erasure': async ({backOffice}) => {
    await openTestimonial({backOffice});
    await eraseTestimonial({backOffice: await backOffice.openSecondTab()});
    await backOffice.saveWith('Save changes');
  },
  'notification about a published item': async ({backOffice}) => {
    await backOffice.openItem('advice', 'How should I store loose tea');
    await backOffice.getField('Notify readers when saved').check();
    await backOffice.pressButton('Save changes');
    await backOffice.dialog.waitFor();
  },

  'publish confirmation with claims': async ({backOffice}) => {
    await backOffice.openItem('newsletters', 'A tasting for six');
    await backOffice.fillFields({
      Excerpt:
        'One guest says Evening Tea cured her sleepless nights. Her husband drinks Green Blend for his diabetes.',
    });
    await backOffice.getField('Notify readers when published').check();
    await backOffice.openLanguageTab('German');
    await backOffice.fillFields({
      Excerpt: 'Ihr Mann trinkt Green Blend gegen seinen Diabetes.',
    });
    await backOffice.pressButton('Publish');
    await backOffice.dialog.waitFor();
  },

  'edit conflict': async ({backOffice}) => {
    await backOffice.openItem('advice', 'How should I store loose tea');
    const concurrentEditor = await backOffice.openSecondTab();
    await concurrentEditor.fillFields({
      Question: 'Where should I store loose tea?',
    });
    await concurrentEditor.saveWith('Save changes');
    await backOffice.fillFields({Question: 'How long can I store loose tea?'});
    await backOffice.saveWith('Save changes');
  },

  'failed save': async ({backOffice}) => {
    await backOffice.openItem('advice', 'How should I store loose tea');
    await expect(backOffice.preview).not.toBeEmpty();
    await backOffice.page.route(backOffice.page.url(), abortRequest);
    await backOffice.pressButton('Save changes');
    await backOffice.alert.waitFor();
  },

  'unsaved changes offered back': async ({backOffice}) => {
    backOffice.page.on('dialog', dialog => dialog.accept());
    await backOffice.openPage('advice/new');
    await backOffice.fillFields({Question: 'Can I brew it cold?'});
    await backOffice.page.reload();
  },

  history: async ({backOffice}) => {
    await editOriginal(backOffice);
    await backOffice.fillFields({Topic: 'Harvest time'});
    await backOffice.saveWith('Save changes');
    await backOffice.followLink('History');
    await backOffice.page
      .getByRole('link', {name: 'Edited English'})
      .last()
      .click();
    await backOffice.page.waitForURL(/revision=2/);
  },

  activity: async ({backOffice}) => {
    await eraseTestimonial({backOffice});
    await backOffice.openItem('events', 'Tea tasting');
    await backOffice.chooseAction('Delete');
    await backOffice.pressButton('Delete');
    await backOffice.toast.waitFor();
    await editOriginal(backOffice);
    await backOffice.openPage('activity');
  },
};

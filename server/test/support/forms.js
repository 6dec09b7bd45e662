import {getContentType} from '../../src/admin/content/contentTypes.js';

/** Returns the fields that a browser would submit from the page's first main form. */
const readFormFields = ({$}) => {
  const form = $('main form').first().clone();
  form.find('template, fieldset[disabled]').remove();
  const fields = {};
  for (const {name, value} of form.serializeArray()) {
    fields[name] = [...(fields[name] ?? []), value];
  }
  return fields;
};

/**
 * Submits the form of `page` as it was rendered, with `changes`. It presses the
 * form's Save button unless `changes` has another `intent`.
 */
export const submitPage = (browser, page, changes) =>
  browser.submitForm(page.$('main form').attr('action'), {
    intent: page.$('[name="intent"]').attr('value'),
    ...readFormFields(page),
    ...changes,
  });

/** `item` is the result of a content factory. */
export const getItemUrl = ({type, id}) =>
  `${getContentType(type).section.url}/${id}`;

/** Opens the item's form, and submits it with `changes`. */
export const editItem = async (browser, item, changes) =>
  submitPage(browser, await browser.openPage(getItemUrl(item)), changes);

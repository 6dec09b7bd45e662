import {pickMedia} from './mediaPicker.js';
import {notifyChange} from './recordForm.js';

const showImage = (container, media) => {
  container.querySelector('input').value = media.path;
  Object.assign(container.querySelector('img'), {
    src: media.thumbnailPath,
    alt: media.originalName,
  });
};

export const setUpImageField = field => {
  const chooseButton = field.querySelector('[data-choose]');
  chooseButton.addEventListener('click', () =>
    pickMedia(field, 'image', media => {
      showImage(field, media);
      notifyChange(field);
    }),
  );
  field.querySelector('[data-remove]').addEventListener('click', () => {
    field.querySelector('input').value = '';
    chooseButton.focus();
    notifyChange(field);
  });
};

/** New entries come from the list's <template>. */
export const setUpPhotoList = container => {
  const list = container.querySelector('ul');
  const addButton = container.querySelector('[data-add]');

  addButton.addEventListener('click', () =>
    pickMedia(container, 'image', media => {
      list.append(container.querySelector('template').content.cloneNode(true));
      showImage(list.lastElementChild, media);
      notifyChange(container);
    }),
  );

  list.addEventListener('click', ({target}) => {
    const entry = target.closest('li');
    if (target.closest('[data-remove]')) {
      entry.remove();
      addButton.focus();
      notifyChange(container);
    } else if (target.closest('[data-move]')) {
      entry.after(entry.previousElementSibling);
      notifyChange(container);
    }
  });
};

/** Every link has a fixed row, which is hidden while it is unused. */
export const setUpLinkList = fieldset => {
  const addButton = fieldset.querySelector('[data-add]');
  const findUnusedRow = () => fieldset.querySelector('.link-row[hidden]');
  const listVisibleInputs = row =>
    [...row.querySelectorAll('input')].filter(input => input.offsetParent);

  addButton.hidden = !findUnusedRow();
  addButton.addEventListener('click', () => {
    const row = findUnusedRow();
    row.hidden = false;
    listVisibleInputs(row)[0].focus();
    addButton.hidden = !findUnusedRow();
  });

  for (const row of fieldset.querySelectorAll('.link-row')) {
    row.querySelector('[data-remove]').addEventListener('click', () => {
      for (const input of listVisibleInputs(row)) {
        input.value = '';
      }
      row.hidden = true;
      addButton.hidden = false;
      addButton.focus();
      notifyChange(fieldset);
    });
  }
};

/** Shows what is selected in a dropdown, as images or else as names. */
export const setUpDropdown = dropdown => {
  const selection = dropdown.querySelector('[data-selection]');
  const showSelection = () => {
    const entries = [
      ...dropdown.querySelectorAll('.photo-tile, label:has(:checked)'),
    ];
    const images = entries
      .filter(entry => entry.querySelector('img'))
      .map(entry => {
        const image = entry.querySelector('img').cloneNode();
        image.alt ||= entry.textContent.trim();
        return Object.assign(image, {title: image.alt});
      });
    const names = entries.map(entry => entry.textContent.trim()).join(', ');
    selection.replaceChildren(
      ...(images.length > 0 ? images : [names || selection.dataset.emptyText]),
    );
  };
  dropdown.addEventListener('input', showSelection);
  showSelection();
};

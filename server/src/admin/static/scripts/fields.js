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

/** A list of photos or links, whose new entries come from its <template>. */
export const setUpEntryList = fieldset => {
  const list = fieldset.querySelector('ul');
  const addButton = fieldset.querySelector('[data-add]');
  const appendEntry = () => {
    list.append(fieldset.querySelector('template').content.cloneNode(true));
    return list.lastElementChild;
  };

  addButton.addEventListener('click', () => {
    if (fieldset.dataset.entryList === 'photo') {
      pickMedia(fieldset, 'image', media => {
        showImage(appendEntry(), media);
        notifyChange(fieldset);
      });
    } else {
      appendEntry().querySelector('input').focus();
    }
  });

  list.addEventListener('click', ({target}) => {
    const entry = target.closest('li');
    if (target.closest('[data-remove]')) {
      entry.remove();
      addButton.focus();
      notifyChange(fieldset);
    } else if (target.closest('[data-move]')) {
      entry.after(entry.previousElementSibling);
      notifyChange(fieldset);
    }
  });
};

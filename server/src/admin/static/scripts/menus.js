const listOpenMenus = () => document.querySelectorAll('.menu[open]');

const listOpenDropdowns = () => document.querySelectorAll('.dropdown[open]');

const closeMenu = menu => {
  if (menu.contains(document.activeElement)) {
    menu.querySelector('summary').focus();
  }
  menu.open = false;
};

/** A menu is a <details> element, which only its own summary would close. */
export const closeMenusOnDismissal = () => {
  document.addEventListener('click', event => {
    for (const menu of listOpenMenus()) {
      if (!menu.querySelector('summary').contains(event.target)) {
        closeMenu(menu);
      }
    }
  });
  // A dropdown stays open while it, or a dialog that it opened, is in use.
  document.addEventListener('pointerdown', ({target}) => {
    for (const dropdown of listOpenDropdowns()) {
      dropdown.open =
        dropdown.contains(target) || target.closest('dialog') !== null;
    }
  });
  document.addEventListener('keydown', event => {
    if (event.key === 'Escape') {
      [...listOpenMenus(), ...listOpenDropdowns()].forEach(closeMenu);
    }
  });
};

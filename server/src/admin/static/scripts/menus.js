const listOpenMenus = () => document.querySelectorAll('.menu[open]');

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
  document.addEventListener('keydown', event => {
    if (event.key === 'Escape') {
      listOpenMenus().forEach(closeMenu);
    }
  });
};

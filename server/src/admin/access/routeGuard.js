import {Router} from 'express';
import {AccessDeniedError} from '../errorPages.js';
import {SECTIONS} from '../sections.js';
import {hasRole} from './roles.js';

/** Ends the guard: passes a request from `role` or above on, and denies any other. */
const allowRole = role => (request, response, next) => {
  if (!hasRole(response.locals.editor, role)) {
    throw new AccessDeniedError();
  }
  next('router');
};

/**
 * Decides which role may use which route. The first matching rule applies, and
 * a route without a rule is for administrators. The routes that translators
 * share with editors also check each field and language.
 */
export const createRouteGuard = () => {
  const guard = Router();
  guard.all(['/', '/account'], allowRole('translator'));

  for (const {path, role} of Object.values(SECTIONS)) {
    if (role === 'translator') {
      guard.all(`${path}/new`, allowRole('editor'));
      guard.get([path, `${path}/:id/history`], allowRole('translator'));
      guard.all(`${path}/:id{/xliff/*action}`, allowRole('translator'));
      guard.use(path, allowRole('editor'));
    } else {
      guard.use(path, allowRole(role));
    }
  }
  return guard.use(allowRole('administrator'));
};

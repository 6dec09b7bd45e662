import {promisify} from 'node:util';
import connectPgSimple from 'connect-pg-simple';
import expressSession from 'express-session';
import {
  findSessionEditor,
  recordSignIn,
} from '../../resources/editors/repository.js';
import {PageError, requireRecord} from '../errorPages.js';
import {isTimeZone} from '../forms/localTime.js';
import {buildCookieOptions} from './cookies.js';
import {getCsrfToken} from './csrf.js';
import {listEditableLanguages} from './roles.js';

const IDLE_TIMEOUT_MS = 12 * 60 * 60 * 1000;

const PostgresStore = connectPgSimple(expressSession);

/** Loads the session, and puts its editor in `response.locals`. */
export const createSessionMiddleware = ({config, pool, clock}) => {
  const cookieOptions = buildCookieOptions(config);

  // express-session would omit the secure cookie, and sign-in would fail without a reason.
  const rejectPlainHttp = (request, response, next) => {
    if (cookieOptions.secure && !request.secure) {
      throw new PageError(
        400,
        `The back office needs HTTPS. Open ${config.publicUrl}/admin. If you did, ask the server's administrator to check TRUST_PROXY.`,
      );
    }
    next();
  };

  const loadSession = expressSession({
    name: 'tilia.session',
    secret: config.sessionSecret,
    store: new PostgresStore({
      pool,
      tableName: 'editor_sessions',
      // deleteExpiredRows does this.
      pruneSessionInterval: false,
    }),
    resave: false,
    saveUninitialized: false,
    rolling: true,
    cookie: {...cookieOptions, maxAge: IDLE_TIMEOUT_MS},
  });

  const loadEditor = async (request, response, next) => {
    // Express also routes /ADMIN here, which is outside the cookie's path.
    const {account, timeZone} = requireRecord(request.session);
    const editor = account && (await findSessionEditor(pool, account));
    if (editor) {
      const {id, email, role} = editor;
      const languages = listEditableLanguages(editor);
      response.locals.editor = {id, email, role, languages};
      response.locals.viewer = {timeZone, now: clock.now()};
      response.locals.csrfToken = getCsrfToken(request);
    }
    next();
  };

  return [rejectPlainHttp, loadSession, loadEditor];
};

export const requireEditor = (request, response, next) => {
  if (response.locals.editor) {
    next();
  } else if (request.method === 'GET' && !request.xhr) {
    const query = new URLSearchParams({returnTo: request.originalUrl});
    response.redirect(303, `/admin/sign-in?${query}`);
  } else {
    throw new PageError(401);
  }
};

export const endSession = ({session}) =>
  promisify(session.destroy).call(session);

/** Replaces the request's session with one that has a new ID. */
export const startSession = async (
  {pool, clock},
  request,
  {editor, timeZone},
) => {
  const {id, passwordRevision} = editor;
  await recordSignIn(pool, {id, now: clock.now()});
  await promisify(request.session.regenerate).call(request.session);
  request.session.account = {id, passwordRevision};
  request.session.timeZone = isTimeZone(timeZone) ? timeZone : 'UTC';
};

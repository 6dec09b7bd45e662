import {createAction} from '@reduxjs/toolkit';

/** The user opened the app, and the persisted state is loaded. */
export const appLaunched = createAction('lifecycle/appLaunched');

export const appForegrounded = createAction('lifecycle/appForegrounded');

import express from 'express';
import {rejectUnknownPath} from '../../middleware/errorHandler.js';

// A file's name is the hash of its content, so a response never becomes stale.
export const createMediaRouter = ({config}) =>
  express.Router().use(
    express.static(config.mediaDirectory, {
      immutable: true,
      maxAge: '1y',
      index: false,
      redirect: false,
    }),
    rejectUnknownPath,
  );

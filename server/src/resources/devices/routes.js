import {Router} from 'express';
import {HttpError} from '../../HttpError.js';
import {canonicalizeTimeZone, isInQuietHours} from './quietHours.js';
import {
  deleteDevice,
  findDeviceWithNotifications,
  recordDeviceContact,
  saveDevice,
} from './repository.js';

/** Applies the constraints of DevicePrefs that OpenAPI cannot express. */
const parsePrefs = body => {
  const timeZone = canonicalizeTimeZone(body.timeZone);
  if (!timeZone) {
    throw new HttpError(
      400,
      'invalid_request',
      'timeZone must be an IANA time zone name such as Europe/Prague, or an offset such as GMT+01:00.',
    );
  }
  if (body.quietStart === body.quietEnd) {
    throw new HttpError(
      400,
      'invalid_request',
      'quietStart and quietEnd must differ.',
    );
  }
  return {...body, timeZone};
};

export const createDeviceRouter = ({pool, clock}) => {
  const router = Router();

  router.put('/:deviceId/prefs', async (request, response) => {
    const id = request.params.deviceId;
    if (request.body.consent) {
      const prefs = parsePrefs(request.body);
      await saveDevice(pool, {id, prefs, now: clock.now()});
    } else {
      await deleteDevice(pool, id);
    }
    response.status(204).end();
  });

  router.delete('/:deviceId', async (request, response) => {
    await deleteDevice(pool, request.params.deviceId);
    response.status(204).end();
  });

  router.get('/:deviceId/notifications', async (request, response) => {
    const id = request.params.deviceId;
    const now = clock.now();
    const device = await findDeviceWithNotifications(pool, {id, now});
    if (!device) {
      throw new HttpError(
        404,
        'device_not_found',
        'No device is registered with this deviceId.',
      );
    }
    if (!device.hasRecentContact) {
      await recordDeviceContact(pool, {id, now});
    }
    response
      .set('Cache-Control', 'no-store')
      .json({items: isInQuietHours(device, now) ? [] : device.notifications});
  });

  return router;
};

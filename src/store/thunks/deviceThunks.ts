import { deviceChanged, foregroundRead } from '../slices/deviceSlice';
import type { AppThunk } from '../types';

export function readClock(): AppThunk<void> {
  return (dispatch, _getState, { services }) => {
    dispatch(deviceChanged({ nowMs: services.clock.getNowMs() }));
  };
}

/** Reads everything that can change while the app is suspended and needs no waiting. */
export function readDeviceState(): AppThunk<void> {
  return (dispatch, getState, { services: { appHost, localeSource } }) => {
    const timeZone = localeSource.getTimeZone();
    const launchTimeZone = getState().device.launchTimeZone ?? timeZone;
    dispatch(readClock());
    dispatch(
      deviceChanged({ locale: localeSource.getLocalePreferences(), timeZone, launchTimeZone }),
    );
    dispatch(foregroundRead(appHost.isInForeground()));
  };
}

/** Restarts the JavaScript runtime once the queued changes are stored. */
export function reloadApp(): AppThunk {
  return async (_dispatch, _getState, { services, commitChange }) => {
    await commitChange(() => []);
    await services.appHost.reloadApp();
  };
}

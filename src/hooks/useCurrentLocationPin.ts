import { useEffect, useEffectEvent, useState } from 'react';
import { readFix } from '../services/readFix';
import type { FixFailure } from '../services/readFix';
import { obtainPermission } from '../store/thunks/permissionThunks';
import { useAppDispatch } from './useAppStore';
import type { PlaceForm } from './usePlaceForm';
import { useServices } from './useServices';

export type PinFailure = FixFailure | 'denied';

interface CurrentLocationPin {
  isLocating: boolean;
  failure: PinFailure | null;
  requestFix: () => void;
}

/** Pins the current location, unless the user enters another pin while it is being read. */
export function useCurrentLocationPin(
  form: PlaceForm,
  locatesOnMount: boolean,
): CurrentLocationPin {
  const dispatch = useAppDispatch();
  const { locationSource } = useServices();
  const [status, setStatus] = useState<'idle' | 'locating' | PinFailure>(
    locatesOnMount ? 'locating' : 'idle',
  );
  const handleLocated = useEffectEvent(form.setPin);
  const getPinText = useEffectEvent(() => `${form.values.latitude} ${form.values.longitude}`);

  useEffect(() => {
    let isCurrent = status === 'locating';

    async function readPin(): Promise<void> {
      const initialPinText = getPinText();
      const isGranted = await dispatch(obtainPermission('location')).catch(() => false);
      const result = isGranted
        ? await readFix(locationSource, 'pin')
        : ({ fix: null, failure: 'denied' } as const);
      if (!isCurrent) return;
      if (result.fix && getPinText() === initialPinText) handleLocated(result.fix);
      setStatus(result.fix ? 'idle' : result.failure);
    }

    if (isCurrent) void readPin();
    return () => {
      isCurrent = false;
    };
  }, [dispatch, locationSource, status]);

  return {
    isLocating: status === 'locating',
    failure: status === 'idle' || status === 'locating' ? null : status,
    requestFix: () => setStatus('locating'),
  };
}

import { useEffect, useEffectEvent, useState } from 'react';
import type { Coordinate } from '../domain/types';
import { readFix } from '../services/readFix';
import type { FixFailure } from '../services/readFix';
import { obtainPermission } from '../store/thunks/permissionThunks';
import { useAppDispatch } from './useAppStore';
import { useServices } from './useServices';

export type PinFailure = FixFailure | 'denied';

interface CurrentLocationPin {
  isLocating: boolean;
  failure: PinFailure | null;
  locate: () => void;
}

/** Reads the current location for a pin, asking for permission when needed. */
export function useCurrentLocationPin(
  onLocated: (pin: Coordinate) => void,
  locatesOnMount: boolean,
): CurrentLocationPin {
  const dispatch = useAppDispatch();
  const { locationSource } = useServices();
  const [status, setStatus] = useState<'idle' | 'locating' | PinFailure>(
    locatesOnMount ? 'locating' : 'idle',
  );
  const handleLocated = useEffectEvent(onLocated);

  useEffect(() => {
    let isCurrent = status === 'locating';

    async function readPin(): Promise<void> {
      const isGranted = await dispatch(obtainPermission('location')).catch(() => false);
      const result = isGranted
        ? await readFix(locationSource, 'pin')
        : ({ fix: null, failure: 'denied' } as const);
      if (!isCurrent) return;
      if (result.fix) handleLocated(result.fix);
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
    locate: () => setStatus('locating'),
  };
}

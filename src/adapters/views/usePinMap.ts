import type { CameraPosition, Coordinates } from 'expo-maps';
import { getDistance } from 'geolib';
import { useState } from 'react';
import { Platform } from 'react-native';
import type { Coordinate } from '../../domain/types';
import type { PinMapProps } from '../../services/NativeViews';

const EQUATOR_LENGTH_M = 40_075_000;
const WORLD_ZOOM = 2;
const WORLD_CAMERA: CameraPosition = {
  coordinates: { latitude: 25, longitude: 0 },
  zoom: WORLD_ZOOM,
};

/** The editor rounds a tapped coordinate before it comes back as `pin`. */
const TAP_TOLERANCE_M = 10;

const CIRCLE_FILL_ALPHA_HEX = '2E';

interface PinCircle {
  id: string;
  center: Coordinate;
  radius: number;
  color: string;
  lineColor: string;
}

interface PinMapModel {
  cameraPosition: CameraPosition;
  circle: PinCircle | null;
  handleTap: (coordinates: Coordinates | undefined) => void;
}

/** A camera that shows twice the circle's diameter. */
function fitCamera(pin: Coordinate, radiusM: number): CameraPosition {
  // Google's Mercator scale depends on the latitude. Apple's zoom is a span in degrees.
  const scale = Platform.OS === 'android' ? Math.cos((pin.latitude * Math.PI) / 180) : 1;
  const zoom = Math.log2((EQUATOR_LENGTH_M * scale) / (4 * radiusM));
  return { coordinates: pin, zoom: Math.max(zoom, WORLD_ZOOM) };
}

/**
 * The state that both maps share. Changing `cameraPosition` discards the user's pan and zoom, so it
 * follows a new radius and a pin that was typed or located, and stays unchanged after a tap.
 */
export function usePinMap({ pin, radiusM, color, onMovePin }: PinMapProps): PinMapModel {
  const [cameraPosition, setCameraPosition] = useState(
    pin ? fitCamera(pin, radiusM) : WORLD_CAMERA,
  );
  const [previous, setPrevious] = useState({ pin, radiusM });
  const [lastTap, setLastTap] = useState<Coordinate | null>(null);

  const isResized = radiusM !== previous.radiusM;
  const isMoved =
    pin?.latitude !== previous.pin?.latitude || pin?.longitude !== previous.pin?.longitude;
  if (pin && (isMoved || isResized)) {
    const isAtLastTap = lastTap !== null && getDistance(pin, lastTap) <= TAP_TOLERANCE_M;
    if (isResized || !isAtLastTap) setCameraPosition(fitCamera(pin, radiusM));
    setPrevious({ pin, radiusM });
    setLastTap(null);
  }

  function handleTap(coordinates: Coordinates | undefined): void {
    if (coordinates?.latitude === undefined || coordinates.longitude === undefined) return;
    const tap = { latitude: coordinates.latitude, longitude: coordinates.longitude };
    setLastTap(tap);
    onMovePin(tap);
  }

  const circle = pin && {
    id: 'radius',
    center: pin,
    radius: radiusM,
    color: `${color}${CIRCLE_FILL_ALPHA_HEX}`,
    lineColor: color,
  };
  return { cameraPosition, circle, handleTap };
}

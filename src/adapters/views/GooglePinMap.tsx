import { GoogleMaps } from 'expo-maps';
import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import type { PinMapProps } from '../../services/NativeViews';
import { usePinMap } from './usePinMap';

const CIRCLE_LINE_WIDTH_PX = PixelRatio.getPixelSizeForLayoutSize(2);

/** The marker keeps Google's default color: expo-maps cannot tint it on Android. */
export function GooglePinMap(props: PinMapProps): ReactElement {
  const { pin, isDark } = props;
  const { cameraPosition, circle, handleTap } = usePinMap(props);

  return (
    <GoogleMaps.View
      style={StyleSheet.absoluteFill}
      cameraPosition={cameraPosition}
      colorScheme={isDark ? GoogleMaps.MapColorScheme.DARK : GoogleMaps.MapColorScheme.LIGHT}
      markers={pin ? [{ id: 'pin', coordinates: pin, showCallout: false }] : []}
      circles={circle ? [{ ...circle, lineWidth: CIRCLE_LINE_WIDTH_PX }] : []}
      properties={{ isMyLocationEnabled: false }}
      uiSettings={{ mapToolbarEnabled: false, myLocationButtonEnabled: false }}
      // The circle and points of interest consume their taps, which then never reach `onMapClick`.
      onMapClick={({ coordinates }) => handleTap(coordinates)}
      onCircleClick={({ clickCoordinates }) => handleTap(clickCoordinates)}
      onPOIClick={({ coordinates }) => handleTap(coordinates)}
    />
  );
}

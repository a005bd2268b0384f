import { AppleMaps } from 'expo-maps';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PinMapProps } from '../../services/NativeViews';
import { usePinMap } from './usePinMap';

const CIRCLE_LINE_WIDTH = 2;

export function ApplePinMap(props: PinMapProps): ReactElement {
  const { pin, color, isDark } = props;
  const { cameraPosition, circle, handleTap } = usePinMap(props);

  return (
    <AppleMaps.View
      style={StyleSheet.absoluteFill}
      cameraPosition={cameraPosition}
      colorScheme={isDark ? AppleMaps.MapColorScheme.DARK : AppleMaps.MapColorScheme.LIGHT}
      markers={
        pin ? [{ id: 'pin', coordinates: pin, systemImage: 'mappin', tintColor: color }] : []
      }
      circles={circle ? [{ ...circle, lineWidth: CIRCLE_LINE_WIDTH }] : []}
      properties={{ isMyLocationEnabled: false, selectionEnabled: false }}
      uiSettings={{ myLocationButtonEnabled: false, togglePitchEnabled: false }}
      onMapClick={({ coordinates }) => handleTap(coordinates)}
    />
  );
}

import { computeDestinationPoint } from 'geolib';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { PinMapProps } from '../../src/services/NativeViews';

const DEFAULT_CENTER = { latitude: 52.52, longitude: 13.405 };
const TAP_DISTANCE_M = 200;
const EAST_BEARING = 90;
const STREETS = 'M0 60 400 20M0 150 400 170M70 0 100 200M250 0 215 200M330 0 370 200M0 105H400';

/** A drawn street plan that stays centered on the pin. A tap moves the pin east. */
export function FakePinMap({ pin, radiusM, color, isDark, onMovePin }: PinMapProps): ReactElement {
  function movePin(): void {
    onMovePin(pin ? computeDestinationPoint(pin, TAP_DISTANCE_M, EAST_BEARING) : DEFAULT_CENTER);
  }

  return (
    <Pressable role="button" aria-label="Map" onPress={movePin} style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 400 200" preserveAspectRatio="xMidYMid slice">
        <Path d="M0 0H400V200H0z" fill={isDark ? '#232A33' : '#E8ECF0'} />
        <Path d={STREETS} stroke={isDark ? '#36404C' : '#FFFFFF'} strokeWidth={7} />
        {pin && (
          <>
            <Circle
              cx={200}
              cy={100}
              r={25 + Math.sqrt(radiusM) * 1.5}
              fill={color}
              fillOpacity={0.18}
              stroke={color}
              strokeWidth={2}
            />
            <Circle cx={200} cy={100} r={7} fill={color} stroke="#FFFFFF" strokeWidth={3} />
          </>
        )}
      </Svg>
    </Pressable>
  );
}

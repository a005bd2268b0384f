import { createElement } from 'react';
import { View } from 'react-native';

function createMapNamespace(testID) {
  return {
    View: (props) => createElement(View, { ...props, testID }),
    MapColorScheme: { LIGHT: 'LIGHT', DARK: 'DARK' },
  };
}

export const AppleMaps = createMapNamespace('ios-map');
export const GoogleMaps = createMapNamespace('android-map');

import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { NativeViews } from '../../services/NativeViews';
import { ApplePinMap } from './ApplePinMap';
import { DialogTimePicker } from './DialogTimePicker';
import { GooglePinMap } from './GooglePinMap';
import { InlineTimePicker } from './InlineTimePicker';

/** expo-maps draws nothing on earlier versions. */
const MIN_IOS_VERSION_FOR_MAP = 17;

export function getNativeViews(): NativeViews {
  if (Platform.OS === 'ios') {
    const isMapSupported = parseInt(Platform.Version, 10) >= MIN_IOS_VERSION_FOR_MAP;
    return { TimePicker: InlineTimePicker, PinMap: isMapSupported ? ApplePinMap : null };
  }
  // Mounting a Google map without an API key crashes the app.
  const hasApiKey = Constants.expoConfig?.extra?.hasGoogleMapsApiKey === true;
  return { TimePicker: DialogTimePicker, PinMap: hasApiKey ? GooglePinMap : null };
}

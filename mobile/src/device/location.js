import * as Location from 'expo-location';
import { roundPosition } from '#core/place.js';

/** `granted`, `denied` or `undetermined`. */
export const readLocationPermission = async () =>
  (await Location.getForegroundPermissionsAsync()).status;

export const askLocationPermission = async () =>
  (await Location.requestForegroundPermissionsAsync()).status;

/** The device's map cell. The exact position goes no further than this function. */
export async function readPosition() {
  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Low,
    // Closing Android's "turn on location" dialog brings the app to the front, which would ask again.
    mayShowUserSettingsDialog: false,
  });
  return roundPosition({ lat: coords.latitude, lng: coords.longitude });
}

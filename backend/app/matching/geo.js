const EARTH_RADIUS_KM = 6371;

const RADIANS = Math.PI / 180;

const haversine = (degrees) => Math.sin((degrees * RADIANS) / 2) ** 2;

/** The great-circle distance of two `{ lat, lng }`. Discover's filter and the bands both use it. */
export function distanceKm(a, b) {
  const separation =
    haversine(a.lat - b.lat) +
    Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * haversine(a.lng - b.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, separation)));
}

/** How many degrees of latitude and of longitude a place within `km` of `centre` can differ by. */
export function reachInDegrees(centre, km) {
  const angle = km / EARTH_RADIUS_KM;
  const lat = angle / RADIANS;
  const coversPole = Math.abs(centre.lat) + lat >= 90;
  const lng = coversPole
    ? 180
    : Math.asin(Math.sin(angle) / Math.cos(centre.lat * RADIANS)) / RADIANS;
  return { lat, lng };
}

const toOneDecimal = (degrees) => Math.round(Math.round(degrees * 100) / 10) / 10;

/** Where a member who hides their distance is taken to be, so that no radius finds their cell. */
export const coarsePosition = ({ lat, lng }) => ({
  lat: toOneDecimal(lat),
  lng: toOneDecimal(lng),
});

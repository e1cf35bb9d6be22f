/** Each band with the distance at which the next begins. */
const BAND_ENDS_KM = { under5: 5, '5to25': 25, '25to100': 100, over100: Infinity };

export const DISTANCE_BANDS = Object.keys(BAND_ENDS_KM);

export const bandOf = (km) => DISTANCE_BANDS.find((band) => km < BAND_ENDS_KM[band]);

// Adding 0 turns -0 into 0, so that one map cell has one spelling.
const roundCoordinate = (degrees) => Math.round(degrees * 100) / 100 + 0;

export const roundPosition = ({ lat, lng }) => ({
  lat: roundCoordinate(lat),
  lng: roundCoordinate(lng),
});

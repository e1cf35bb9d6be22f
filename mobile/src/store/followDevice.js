import { onForegroundChange, onNetworkChange } from '../device/connectivity';
import { fellBehind } from './reachability';

/** Keeps the store in step with the network and the app's place in front. Returns how to stop. */
export const followDevice = () => (dispatch, _getState, services) => {
  const stops = [
    onNetworkChange(services.reachability.check),
    onForegroundChange((isInFront) => {
      if (!isInFront) return services.member?.cache.save();
      dispatch(fellBehind());
      return services.member?.wake();
    }),
    services.reachability.stop,
  ];
  return () => stops.forEach((stop) => stop());
};

import { closeApp, fakeServer, openApp, signedInStore, wrapperOf } from '../../tests/fakeServer';
import { renderHook } from '@testing-library/react-native';
import { MINUTE } from '#core/time.js';
import { accountOf } from '../../tests/members';
import { pass } from '../../tests/time';
import { readLocationPermission } from '../device/location';
import { useAccount } from './index';

function serverWithLocation(minutesOld) {
  const updatedAt = new Date(Date.now() - minutesOld * MINUTE).toISOString();
  const location = minutesOld === null ? null : { lat: 1, lng: 2, updatedAt };
  return fakeServer({
    'GET /users/me': accountOf({ location }),
    'PUT /location': {},
    'DELETE /location': {},
  });
}

async function openWith(permission, store) {
  readLocationPermission.mockResolvedValue(permission);
  const { unmount } = renderHook(useAccount, { wrapper: wrapperOf(store) });
  await pass();
  await pass();
  unmount();
  closeApp(store);
}

const callsTo = ({ requests }) =>
  requests.filter(({ line }) => line.endsWith('/location')).map(({ line }) => line.split(' ')[0]);

beforeEach(() => jest.useFakeTimers());

test.each([
  ['granted', 29, []],
  ['granted', 31, ['PUT']],
  ['granted', null, ['PUT']],
  ['denied', 5, ['DELETE']],
  ['denied', null, []],
  ['undetermined', 31, []],
])(
  'opening with permission %s and a position %s minutes old sends %j',
  async (permission, minutesOld, calls) => {
    const server = serverWithLocation(minutesOld);
    await openWith(permission, await signedInStore());
    expect(callsTo(server)).toEqual(calls);
  },
);

test('a permission that was given here and has lapsed counts as withdrawn', async () => {
  const server = serverWithLocation(31);
  await openWith('granted', await signedInStore());
  await openWith('undetermined', await openApp());
  expect(callsTo(server)).toEqual(['PUT', 'DELETE']);
});

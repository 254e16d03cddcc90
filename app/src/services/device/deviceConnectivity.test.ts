import NetInfo from '@react-native-community/netinfo';
import { createDeviceConnectivity } from './deviceConnectivity';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));

test('turns off the reachability request of NetInfo', () => {
  createDeviceConnectivity();

  const [{ reachabilityShouldRun }] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected %s to isOnline %s', async (isConnected, expectedResult) => {
  jest.mocked(NetInfo.fetch).mockResolvedValue({ isConnected });

  expect(await createDeviceConnectivity().isOnline()).toBe(expectedResult);
});

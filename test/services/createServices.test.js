import { createServices } from '../../services/createServices.js';

jest.mock('firebase/app', () => mockLoadLibrary('firebase/app'));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-widgets', () => mockLoadLibrary('expo-widgets'));
jest.mock('react-native-quick-crypto', () => mockLoadLibrary('react-native-quick-crypto'));

const mockLoadLibrary = jest.fn();

beforeEach(() => mockLoadLibrary.mockReset());

test('loads none of the crypto, widget and Firebase libraries at start-up', () => {
  createServices();

  expect(mockLoadLibrary).not.toHaveBeenCalled();
});

test('loads the crypto library at its first use', () => {
  mockLoadLibrary.mockReturnValue({ randomUUID: () => 'uuid-1' });

  expect(createServices().crypto.createUuid()).toBe('uuid-1');
});

test('loads Firebase for a signed-in device only after the first screen', async () => {
  const { airlineServer } = createServices();
  airlineServer.restoreSession({ firebaseConfig: {}, userId: 'pilot' });
  const request = Promise.allSettled([airlineServer.getIdToken()]);

  await jest.advanceTimersByTimeAsync(1000);
  expect(mockLoadLibrary).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1000);
  await request;
  expect(mockLoadLibrary).toHaveBeenCalledWith('firebase/app');
});

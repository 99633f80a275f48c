import { createServices } from '../../services/createServices.js';

// Firebase's ES modules do not load under this Jest preset. test/server covers their adapters.
jest.mock('firebase/app', () => ({}));
jest.mock('firebase/auth', () => ({}));
jest.mock('firebase/firestore/lite', () => ({}));
jest.mock('firebase/functions', () => ({}));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-widgets', () => mockLoadLibrary('expo-widgets'));
jest.mock('react-native-quick-crypto', () => mockLoadLibrary('react-native-quick-crypto'));

const mockLoadLibrary = jest.fn();

beforeEach(() => mockLoadLibrary.mockReset());

test('loads neither the crypto nor the widget library at start-up', () => {
  createServices();

  expect(mockLoadLibrary).not.toHaveBeenCalled();
});

test('loads the crypto library at its first use', () => {
  mockLoadLibrary.mockReturnValue({ randomUUID: () => 'uuid-1' });

  expect(createServices().crypto.createUuid()).toBe('uuid-1');
});

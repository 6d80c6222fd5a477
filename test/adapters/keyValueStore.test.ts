import { createKeyValueStoreAdapter } from '../../src/platform/native/keyValueStoreAdapter';

const mockStorage = { getString: jest.fn(), setString: jest.fn() };
const mockInitialize = jest.fn();

jest.mock('react-native-mmkv-storage', () => ({
  MMKVLoader: class {
    initialize = mockInitialize;
  },
}));

beforeEach(() => {
  jest.resetAllMocks();
  mockInitialize.mockReturnValue(mockStorage);
});

test('an initialization failure is thrown by the first use, and the next use retries', () => {
  mockInitialize.mockImplementationOnce(() => {
    throw new Error('MMKVStorage bindings not installed');
  });
  mockStorage.getString.mockReturnValue('{}');
  const keyValueStore = createKeyValueStoreAdapter();

  expect(() => keyValueStore.getString('settings')).toThrow('bindings not installed');
  expect(keyValueStore.getString('settings')).toBe('{}');
});

test.each([null, undefined])('the library value %p is reported as null', value => {
  mockStorage.getString.mockReturnValue(value);

  expect(createKeyValueStoreAdapter().getString('settings')).toBeNull();
});

test('a stored value is passed to the library unchanged', () => {
  mockStorage.setString.mockReturnValue(true);

  createKeyValueStoreAdapter().setString('settings', '{}');

  expect(mockStorage.setString).toHaveBeenCalledWith('settings', '{}');
});

test.each([false, undefined])('the write result %p throws', result => {
  mockStorage.setString.mockReturnValue(result);

  expect(() => createKeyValueStoreAdapter().setString('settings', '{}')).toThrow('key settings');
});

import AsyncStorage from '@react-native-async-storage/async-storage';

import { createNativeStorage } from './createNativeStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

/** Returns a storage whose first read failed as on iOS, which drops the failing key. */
async function createStorageAfterFailedRead() {
  await AsyncStorage.clear();
  await AsyncStorage.setMany({ failing: 'a', intact: 'b' });
  jest.spyOn(AsyncStorage, 'getMany').mockImplementationOnce(async () => {
    await AsyncStorage.removeItem('failing');
    throw new Error('Failed to read storage file.');
  });
  const storage = createNativeStorage();
  await storage.getMany(['failing', 'intact', 'absent']).catch(() => {});
  return storage;
}

test('a key that a failed read dropped keeps failing', async () => {
  const storage = await createStorageAfterFailedRead();

  await expect(storage.getMany(['failing'])).rejects.toThrow('since a failed read');
});

test('the other keys of a failed read can be read again', async () => {
  const storage = await createStorageAfterFailedRead();

  expect(await storage.getMany(['intact', 'absent'])).toEqual({ intact: 'b', absent: null });
});

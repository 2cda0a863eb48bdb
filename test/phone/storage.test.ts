import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { phoneStorage } from '../../app/src/infrastructure/phone/phoneStorage.ts';

test("a long value comes back whole, and stays within Android's limit", async () => {
  const long = `x${'🪂'.repeat(600_000)}`;
  await phoneStorage.write([
    ['shelf/long', long],
    ['shelf/short', '1'],
  ]);
  const [read, absent] = await phoneStorage.read(['shelf/long', 'shelf/absent']);
  expect([read === long, absent]).toEqual([true, undefined]);
  expect(await phoneStorage.keysUnder('shelf/')).toEqual(['shelf/long', 'shelf/short']);

  const stored = (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(
    ([, value]) => value,
  );
  expect(stored.every((value) => value.isWellFormed())).toBe(true);
  expect(stored.every((value) => Buffer.byteLength(value) < 1_000_000)).toBe(
    Platform.OS === 'android',
  );

  await phoneStorage.write([['shelf/long', 'short now']]);
  await phoneStorage.remove(['shelf/long']);
  expect(await AsyncStorage.getAllKeys()).toEqual(['shelf/short']);
});

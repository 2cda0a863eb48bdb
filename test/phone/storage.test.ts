import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { phoneStorage } from '../../app/src/infrastructure/phone/phoneStorage.ts';

// The leading character puts every chunk boundary inside a surrogate pair.
const LONG_VALUE = `x${'🪂'.repeat(600_000)}`;

async function readAllStoredValues() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await phoneStorage.write([['records/long', LONG_VALUE]]);
});

test('a long value is read back unchanged', async () => {
  const [value] = await phoneStorage.read(['records/long']);
  expect(value === LONG_VALUE).toBe(true);
});

test('a missing key reads as undefined', async () => {
  expect(await phoneStorage.read(['records/missing'])).toEqual([undefined]);
});

test('only Android splits a long value into chunks under 1 MB', async () => {
  const sizes = (await readAllStoredValues()).map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes) < 1_000_000).toBe(Platform.OS === 'android');
});

test('no chunk ends inside a surrogate pair', async () => {
  expect((await readAllStoredValues()).every((value) => value.isWellFormed())).toBe(true);
});

test('chunks are not listed under the prefix of their key', async () => {
  expect(await phoneStorage.keysUnder('records/')).toEqual(['records/long']);
});

test('removing a value that has shrunk removes its old chunks', async () => {
  await phoneStorage.write([['records/long', 'short']]);
  await phoneStorage.remove(['records/long']);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('keys are listed from AsyncStorage only once', async () => {
  AsyncStorage.getAllKeys.mockClear();
  await phoneStorage.remove(await phoneStorage.keysUnder('records/'));
  expect(AsyncStorage.getAllKeys).not.toHaveBeenCalled();
});

test('a key stored by a write that then failed is listed', async () => {
  const multiSet = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockImplementationOnce(async ([firstEntry]) => {
    await multiSet([firstEntry]);
    throw new Error('The disk is full');
  });
  await expect(
    phoneStorage.write([
      ['outbox/1', 'a'],
      ['outbox/2', 'b'],
    ]),
  ).rejects.toThrow();
  expect(await phoneStorage.keysUnder('outbox/')).toEqual(['outbox/1']);
});

test('a read that overlaps a write returns the old value or the new one', async () => {
  const newValue = 'y'.repeat(2_000_000);
  const multiGet = AsyncStorage.multiGet.getMockImplementation();
  AsyncStorage.multiGet.mockImplementationOnce(async (keys) => {
    const entries = await multiGet(keys);
    await phoneStorage.write([['records/long', newValue]]);
    return entries;
  });
  const [value] = await phoneStorage.read(['records/long']);
  expect([LONG_VALUE, newValue].includes(value)).toBe(true);
});

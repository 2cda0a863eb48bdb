import { SERVER_TIME_HEADER } from '@yawstring/contract/terms';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// axios runs over React Native's own XMLHttpRequest and FormData, which it detects when it loads.
// Only the native networking module is mocked.
globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
const { phoneDevice } = require('../../app/src/infrastructure/phone/phoneDevice.ts');

const { transport, files } = phoneDevice('https://club.example');
const BYTES = new Uint8Array([0x1f, 0x8b, 0x00, 0xff]);
const toBase64 = (content) => Buffer.from(content).toString('base64');

/** Answers the next native request, and returns an object that receives its headers and data. */
function mockResponse(status, body) {
  const request = {};
  NativeModules.Networking.sendRequest.mockImplementationOnce((...args) => {
    const isIos = Platform.OS === 'ios';
    const requestId = isIos ? 1 : args[2];
    request.headers = isIos ? args[0].headers : Object.fromEntries(args[3]);
    request.data = isIos ? args[0].data : args[4];
    setImmediate(() => {
      if (isIos) args[1](requestId);
      const headers = { [SERVER_TIME_HEADER]: '1234' };
      DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, status, headers]);
      DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, body]);
      DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, null, false]);
    });
  });
  return request;
}

async function uploadRecording() {
  await files.write('recording', BYTES);
  const request = mockResponse(200, '{}');
  const form = { part: 'audio', fields: { club_id: 'club' } };
  const file = { name: 'recording', type: 'audio/mp4', form };
  await transport({ method: 'POST', path: '/dictation', file });
  return request;
}

test('a JSON response is parsed, with the server time from its header', async () => {
  mockResponse(200, '{"more":false}');
  expect(await transport({ method: 'GET', path: '/pull' })).toEqual({
    status: 200,
    serverTime: 1234,
    body: { more: false },
  });
});

test('a gzipped track is uploaded byte for byte', async () => {
  await files.write('track', BYTES);
  const request = mockResponse(200, '{}');
  const file = { name: 'track', type: 'application/gzip' };
  await transport({ method: 'PUT', path: '/track', file });
  expect(request).toMatchObject({
    headers: { 'content-type': 'application/gzip' },
    data: { base64: toBase64(BYTES) },
  });
});

test('a recording is uploaded as a multipart file after the form fields', async () => {
  const { data } = await uploadRecording();
  expect(data.formData).toMatchObject([
    { fieldName: 'club_id', string: 'club' },
    {
      fieldName: 'audio',
      uri: 'file:///mock/document/recording',
      type: 'audio/mp4',
    },
  ]);
});

test('a multipart upload leaves the content type, with its boundary, to the native module', async () => {
  const { headers } = await uploadRecording();
  expect(headers).not.toHaveProperty('content-type');
});

test('a binary download arrives byte for byte', async () => {
  mockResponse(200, toBase64(BYTES));
  const { body } = await transport({ method: 'GET', path: '/logbook.pdf', wantsBytes: true });
  expect([...body]).toEqual([...BYTES]);
});

test('the error response to a binary download is decoded as UTF-8 JSON', async () => {
  mockResponse(403, toBase64('{"message":"Not Inês’s record"}'));
  const { body } = await transport({ method: 'GET', path: '/logbook.pdf', wantsBytes: true });
  expect(body).toEqual({ message: 'Not Inês’s record' });
});

import { SERVER_TIME_HEADER } from '@yawstring/contract/terms';
import axios from 'axios';
import type { Files, HttpRequest, Transport } from '../application/ports.ts';

const USUAL_TIMEOUT_MS = 30_000;

/** A stored file as this platform's `FormData` takes it. */
export type FormPart = (name: string, type: string) => Promise<Blob>;

export function axiosTransport(serverUrl: string, files: Files, formPart: FormPart): Transport {
  const http = axios.create({ baseURL: serverUrl, validateStatus: null });

  async function bodyOf({ json, file }: HttpRequest): Promise<unknown> {
    if (!file) return json;
    if (!file.form) return (await files.read(file.name))?.slice().buffer;
    const form = new FormData();
    for (const [name, value] of Object.entries(file.form.fields)) form.append(name, value);
    form.append(file.form.part, await formPart(file.name, file.type));
    return form;
  }

  return async (request) => {
    const { status, data, headers } = await http.request({
      method: request.method,
      url: request.path,
      params: request.query,
      data: await bodyOf(request),
      timeout: request.timeoutMs ?? USUAL_TIMEOUT_MS,
      responseType: request.wantsBytes ? 'arraybuffer' : 'json',
      headers: {
        ...(request.token && { Authorization: `Bearer ${request.token}` }),
        ...(request.file && {
          'Content-Type': request.file.form ? 'multipart/form-data' : request.file.type,
        }),
      },
    });
    const serverTime = Number(headers[SERVER_TIME_HEADER]) || undefined;
    if (!request.wantsBytes) return { status, serverTime, body: data };
    return {
      status,
      serverTime,
      body: status < 300 ? new Uint8Array(data) : JSON.parse(new TextDecoder().decode(data)),
    };
  };
}

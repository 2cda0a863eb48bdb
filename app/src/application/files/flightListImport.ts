import type { ImportAnswers, ImportPreview, ImportRecord } from '@yawstring/contract/imports';
import { LARGEST_LIST_BYTES, LIST_TOO_LARGE } from '@yawstring/domain/flightLists/limits';
import type { ClubSpace } from '../clubSpace.ts';
import type { PickedDocument } from '../documents.ts';
import type { HttpRequest } from '../ports.ts';
import { ignoreFailure } from '../storedJson.ts';
import { FILE_TIMEOUT_MS, sendWaiting } from './downloads.ts';

/** One flight list on its way into the club. The server reads it, and keeps it between the steps. */
export class FlightListImport {
  constructor(
    private readonly space: ClubSpace,
    readonly id: string,
    readonly name: string,
  ) {}

  static async upload(space: ClubSpace, picked: PickedDocument): Promise<FlightListImport> {
    if (picked.size > LARGEST_LIST_BYTES) throw new Error(LIST_TOO_LARGE);
    const { device } = space;
    const list = new FlightListImport(
      space,
      device.newId(),
      [...picked.name].slice(0, 100).join(''),
    );
    await sendWaiting(space);
    await device.files.write(list.id, await picked.bytes());
    await list
      .call({
        method: 'PUT',
        path: '',
        query: { name: list.name },
        file: { name: list.id, type: 'application/octet-stream' },
      })
      .finally(() => ignoreFailure(device.files.remove(list.id)));
    return list;
  }

  preview(answers: ImportAnswers): Promise<ImportPreview> {
    return this.call({ method: 'POST', path: '/preview', json: { answers } });
  }

  save(answers: ImportAnswers): Promise<ImportRecord> {
    return this.change({ method: 'POST', path: '/save', json: { answers } });
  }

  undo(): Promise<ImportRecord> {
    return this.change({ method: 'DELETE', path: '' });
  }

  async record(): Promise<ImportRecord | undefined> {
    const { imports } = await this.space.call<{ imports: ImportRecord[] }>({
      method: 'GET',
      path: '/imports',
    });
    return imports.find(({ id }) => id === this.id);
  }

  private change(request: HttpRequest): Promise<ImportRecord> {
    return this.call<ImportRecord>(request).finally(this.space.sync.now);
  }

  private call<Answer>(request: HttpRequest): Promise<Answer> {
    const path = `/imports/${this.id}${request.path}`;
    return this.space.call({ ...request, path, timeoutMs: FILE_TIMEOUT_MS });
  }
}

import type { ErrorAnswer } from '@yawstring/contract';
import type { Device, HttpRequest } from './ports.ts';
import { ignoreFailure, readJson, writeJson } from './storedJson.ts';

/** Our server said no, and gave this reason. */
export class Declined extends Error {
  readonly code: string;
  readonly field: string | undefined;

  constructor(
    readonly status: number,
    { code, message, field }: ErrorAnswer,
  ) {
    super(message);
    this.code = code;
    this.field = field;
  }

  /** Asking again unchanged will not help. */
  get isFinal(): boolean {
    return this.status < 500 && this.status !== 429 && this.status !== 408 && this.status !== 401;
  }
}

/** Our server was not heard from. A hotspot's login page counts as this too. */
export class Unreachable extends Error {
  constructor() {
    super("Couldn't reach the server. Check your connection and try again.");
  }
}

const CLOCK_KEY = 'clock-error';
const CLOCK_TOLERANCE_MS = 1_000;

/** The server as the app speaks to it, and the clock that the server corrects. */
export class Backend {
  session: { token: string; userId: string } | undefined;
  private clockError = 0;

  constructor(
    private readonly device: Device,
    private readonly onTokenRefused: (token: string) => void,
  ) {}

  async restoreClock(): Promise<void> {
    this.clockError = (await readJson<number>(this.device.storage, CLOCK_KEY)) ?? 0;
  }

  readonly now = (): number => this.device.now() - this.clockError;

  async call<Answer>(request: HttpRequest): Promise<Answer> {
    const token = request.token ?? this.session?.token;
    const sentAt = this.now();
    const answer = await this.device.transport({ token, ...request }).catch(() => undefined);
    if (answer?.serverTime === undefined) throw new Unreachable();

    // The server read its clock somewhere between our sending and our receiving.
    if (
      answer.serverTime < sentAt - CLOCK_TOLERANCE_MS ||
      answer.serverTime > this.now() + CLOCK_TOLERANCE_MS
    ) {
      this.clockError = this.device.now() - answer.serverTime;
      await ignoreFailure(writeJson(this.device.storage, CLOCK_KEY, this.clockError));
    }
    if (answer.status < 300) return answer.body as Answer;

    // A wrong password is a 401 too.
    if (answer.status === 401 && token && !request.path.startsWith('/auth/'))
      this.onTokenRefused(token);
    throw new Declined(answer.status, answer.body as ErrorAnswer);
  }
}

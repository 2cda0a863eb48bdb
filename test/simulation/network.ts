import { setImmediate } from 'node:timers/promises';
import { SERVER_TIME_HEADER } from '@yawstring/contract';

/** The app's transport, straight into the real server's routes. */
export const transportInto =
  (server) =>
  async ({ method, path, query = {}, token, json }) => {
    const answer = await server.inject({
      method,
      path,
      query: JSON.parse(JSON.stringify(query)),
      headers: token ? { authorization: `Bearer ${token}` } : {},
      payload: json,
    });
    return {
      status: answer.statusCode,
      body: answer.body ? answer.json() : undefined,
      serverTime: Number(answer.headers[SERVER_TIME_HEADER]),
    };
  };

const FAULTS = ['lost request', 'late request', 'repeated request', 'lost answer', 'hotspot'];

/** Loses, delays and repeats requests. `meanwhile` is what happens while one is on its way. */
export class FaultyNetwork {
  isSound = true;
  #stragglers = [];
  #atServer = 0;

  constructor(server, dice, meanwhile) {
    this.send = transportInto(server);
    this.dice = dice;
    this.meanwhile = meanwhile;
  }

  transport = async (request) => {
    if (this.isSound) return this.#deliver(request);
    const { dice } = this;
    const fault = dice.chance(15) && dice.pick(FAULTS);
    // Requests that the app sends side by side would make the order of events a matter of luck.
    const travelsAlone = /push|pull/.test(request.path) && !request.query?.table;
    const slowLeg = travelsAlone && dice.chance(25) && dice.pick(['out', 'back']);

    if (slowLeg === 'out') await this.meanwhile();
    if (fault === 'late request' || fault === 'repeated request') this.#stragglers.push(request);
    if (fault === 'lost request' || fault === 'late request') throw new Error('Timed out');
    if (fault === 'hotspot') return { status: dice.pick([200, 401]), body: '<html>Log in</html>' };
    const answer = await this.#deliver(request);
    if (slowLeg === 'back') await this.meanwhile();
    if (fault === 'lost answer') throw new Error('Timed out');
    return answer;
  };

  async deliverStragglers() {
    for (const request of this.#stragglers.splice(0).reverse()) await this.#deliver(request);
  }

  /** Waits for whatever the apps do in the background. */
  async quiet() {
    await setImmediate();
    while (this.#atServer > 0) await new Promise((resolve) => setTimeout(resolve, 1));
  }

  #deliver(request) {
    this.#atServer++;
    return this.send(request).finally(() => this.#atServer--);
  }
}

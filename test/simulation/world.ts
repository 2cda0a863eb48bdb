import { derivedId } from '@yawstring/domain';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@yawstring/format';
import { vi } from 'vitest';
import { ignoreFailure } from '../../app/src/application/storedJson.ts';
import { sendAgain } from '../../app/src/application/sync/repair.ts';
import { seededDice } from '../../dev/dice.ts';
import { makeClub, upsert } from '../support/testClub.ts';
import { randomWrites } from './edits.ts';
import { FaultyDevice } from './faultyDevice.ts';
import { FaultyNetwork } from './network.ts';

const EVENT_WEIGHTS = {
  save: 46,
  sync: 26,
  repair: 4,
  losePower: 6,
  restart: 2,
  setClock: 3,
  changeRoom: 3,
  deliverStragglers: 3,
  changeRole: 3,
  endSession: 1,
  signOut: 3,
};
const EVENTS = Object.entries(EVENT_WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name));

const spaceOf = (account) => account.store.getState().space;

/** A club, three phones and the clubhouse PC with two tabs, to which a seed makes things happen. */
export class World {
  /** By item id: each write that the app confirmed and that its author has not since taken back. */
  confirmed = new Map();
  #syncing = [];
  #ids = 0;

  constructor(site, seed) {
    this.site = site;
    this.dice = seededDice(seed);
    this.newId = () => derivedId(String(seed), String(this.#ids++));
    this.network = new FaultyNetwork(site.server, this.dice, () => this.#meanwhile());
  }

  async setUp() {
    const { head, ruth, peter, tom } = (this.club = await makeClub(this.site));
    const parts = { transport: this.network.transport, newId: this.newId };
    this.devices = [
      ...[head, ruth, tom].map((user) => new FaultyDevice({ ...parts, users: [user] })),
      new FaultyDevice({ ...parts, users: [peter, head], tabCount: 2 }),
    ];
    for (const device of this.devices) await this.bringUpToDate(device, device.users[0]);
    this.network.isSound = false;
  }

  async step(device = this.dice.pick(this.devices)) {
    const { dice } = this;
    vi.setSystemTime(Date.now() + dice.between(1, 3 * MINUTE_MS));
    const account = dice.pick(device.tabs);
    const space = spaceOf(account);
    if (device.isDead) await device.restart();
    else if (space) await this[dice.pick(EVENTS)]({ device, account, space });
    else if (account.store.getState().profile) await ignoreFailure(account.refreshProfile());
    else await ignoreFailure(this.#signIn(account, dice.pick(device.users)));
    await this.network.quiet();
    if (dice.chance(70)) device.deliverAnnouncements();
    await this.network.quiet();
  }

  /** Ends every fault, and takes back whoever was retired. */
  async heal() {
    this.network.isSound = true;
    await this.network.deliverStragglers();
    await this.site.sql('delete from attempts');
    const { head, ruth, peter, tom } = this.club;
    await head.write(
      [ruth, peter, tom].map(({ member }) => upsert('members', { id: member.id, active: true })),
    );
    for (const device of this.devices) device.writesLeft = device.hardware.capacity = Infinity;
  }

  /** Syncs every tab as this user. Only a device that is not theirs at the moment signs in anew. */
  async bringUpToDate(device, user) {
    const inEachTab = async (work) => {
      for (const account of [...device.tabs, undefined]) {
        await this.network.quiet();
        device.deliverAnnouncements();
        await this.network.quiet();
        if (account) await work(account);
      }
    };
    if (device.isDead) await device.restart();
    await inEachTab((account) => ignoreFailure(account.refreshProfile()));
    const [first] = device.tabs;
    if (first.store.getState().profile?.user.email !== user.email) {
      await first.signOut();
      await this.#signIn(first, user);
    }
    await inEachTab(async (account) => {
      const { sync, outbox } = spaceOf(account);
      for (let passes = 0; passes === 0 || (passes < 5 && outbox.waiting.length > 0); passes++)
        await sync.pass();
    });
    return device.tabs.map(spaceOf);
  }

  async save({ space }) {
    const writes = await randomWrites(space, this.dice, this.newId);
    await this.#noting(space, () => space.save(...writes));
  }

  async sync({ device, space }) {
    if (this.#syncing.includes(device)) return;
    this.#syncing.push(device);
    await space.sync.pass();
    this.#syncing.pop();
  }

  async repair({ space }) {
    const { parked } = space.outbox;
    if (parked.length === 0) return;
    await this.#noting(space, () => sendAgain(space, this.dice.pick(parked)));
    // Each was shown as refused, and a new save has taken its place.
    for (const { id } of parked)
      if (!space.outbox.parked.some((item) => item.id === id)) this.confirmed.delete(id);
  }

  async losePower(place) {
    place.device.writesLeft = this.dice.between(0, 12);
    await this[this.dice.pick(['sync', 'sync', 'save', 'repair', 'signOut'])](place);
  }

  restart = ({ device }) => device.restart();

  setClock({ device }) {
    device.hardware.clockErrorMs =
      this.dice.pick([-1, 1]) * this.dice.pick([0, 4 * MINUTE_MS, HOUR_MS, 400 * DAY_MS]);
  }

  changeRoom({ device: { hardware } }) {
    const { dice } = this;
    const spare = dice.chance(70) ? dice.between(0, 3_000) : -hardware.used();
    hardware.capacity = hardware.capacity < Infinity ? Infinity : hardware.used() + spare;
  }

  deliverStragglers = () => this.network.deliverStragglers();

  async changeRole() {
    const { head, ruth, peter, tom } = this.club;
    const { id } = this.dice.pick([ruth, peter, tom]).member;
    const roles = this.dice.pick([
      [],
      ['student'],
      ['instructor'],
      ['student', 'instructor'],
      ['head'],
    ]);
    await head.write([upsert('members', { id, roles, active: this.dice.chance(85) })]);
  }

  endSession = ({ space }) =>
    this.site.sql('delete from sessions where token_hash = sha256($1)', [
      space.backend.session.token,
    ]);

  signOut = ({ account }) => ignoreFailure(account.signOut());

  /** Most often, the user of the device that is waiting for its answer carries on. */
  async #meanwhile() {
    const device = this.dice.chance(60) ? this.#syncing.at(-1) : undefined;
    for (let left = this.dice.between(1, 4); left > 0; left--) await this.step(device);
  }

  async #signIn(account, { email }) {
    await account.requestLink(email);
    await account.verify({ email, code: this.site.inbox.latestTo(email).code });
  }

  async #noting({ outbox }, saving) {
    const adding = vi.spyOn(outbox, 'add');
    await ignoreFailure(saving());
    adding.mock.calls.forEach(([items], call) => {
      if (adding.mock.settledResults[call].type === 'fulfilled')
        for (const item of items) this.confirmed.set(item.id, item);
    });
    adding.mockRestore();
  }
}

import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';
import { deleteApp, initializeApp, type App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { HouseholdSettings } from '../../domain/family/commands';
import type { Day } from '../../domain/time/days';
import { dayAt } from '../../domain/time/zones';
import type { Run, Server } from '../../functions/src/core/scope';
import { Database } from '../../functions/src/database/database';
import { jobs, type JobName } from '../../functions/src/dispatch/jobs';
import { PROJECT_ID } from '../emulators';
import type { Inbox } from '../inbox';
import { createStandIns, readInbox } from '../server/standIns';
import { triggerInProcess } from '../server/triggerInProcess';
import { HOME_ZONE, Person } from './person';

export const PASSWORD = 'chorelark';

export interface HomeOptions extends Partial<HouseholdSettings> {
  displayName?: string;
  email?: string;
}

/** The real server in this process, on the emulators, with stand-ins and a clock that can be set. */
export class Stage {
  readonly server: Server;
  private readonly apps: App[] = [];
  fixedTime: Date | null = null;

  constructor(
    readonly projectId = PROJECT_ID,
    accountsProjectId = projectId,
  ) {
    const hasEmulators =
      process.env.FIRESTORE_EMULATOR_HOST && process.env.FIREBASE_AUTH_EMULATOR_HOST;
    if (!hasEmulators) throw new Error('Run this through `npm run with-emulators`.');
    const database = new Database(getFirestore(this.connectTo(projectId)));
    this.server = {
      database,
      auth: getAuth(this.connectTo(accountsProjectId)),
      gateways: createStandIns(database),
      handToTrigger: triggerInProcess,
    };
  }

  get database(): Database {
    return this.server.database;
  }

  get now(): Date {
    return this.fixedTime ?? new Date();
  }

  get today(): Day {
    return dayAt(this.now, HOME_ZONE);
  }

  get run(): Run {
    return { ...this.server, now: this.now };
  }

  /** Null goes back to the real clock. */
  setTime(time: Date | string | null): void {
    this.fixedTime = time === null ? null : new Date(time);
  }

  runJob(name: JobName): Promise<void> {
    return jobs[name](this.run);
  }

  inbox(): Promise<Inbox> {
    return readInbox(this.database);
  }

  /** A confirmed account that is in no household yet. */
  async createAccount(email = `${randomUUID()}@example.com`): Promise<Person> {
    const { uid } = await this.server.auth.createUser({
      email,
      emailVerified: true,
      password: PASSWORD,
    });
    return new Person(this, uid, email, '');
  }

  /** Returns the owner. */
  async createHome({ email, ...options }: HomeOptions = {}): Promise<Person> {
    return (await this.createAccount(email)).createHome(options);
  }

  async close(): Promise<void> {
    await this.database.firestore.terminate();
    await Promise.all(this.apps.map(deleteApp));
  }

  private connectTo(projectId: string): App {
    // A busy test can reuse an idle connection before it sees that the Auth emulator has closed it.
    const httpAgent = new Agent({ keepAlive: false });
    const app = initializeApp({ projectId, httpAgent }, randomUUID());
    this.apps.push(app);
    return app;
  }
}

import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Server, type Socket } from 'node:net';
import { localEmulators, PROJECT_ID, type EmulatorAddress } from '../../../dev/emulators';
import type { Stage } from '../../../dev/stage/stage';
import { serveCallables } from '../outside/serveCallables';

type Service = keyof EmulatorAddress['ports'];

/** One phone's own way to the emulators, which a test can cut. `silent` accepts and never answers. */
export class Wire {
  readonly address = { host: localEmulators.host, ports: { ...localEmulators.ports } };
  /** How many of the next callable replies are lost after the server has acted. */
  repliesToLose = 0;
  state: 'up' | 'down' | 'silent' = 'up';
  private readonly servers: Server[] = [];
  private readonly sockets = new Set<Socket>();

  private constructor(
    readonly projectId: string,
    private readonly serverPorts: EmulatorAddress['ports'],
  ) {}

  static async open(stage: Stage) {
    const { ports } = localEmulators;
    // The Functions emulator serves only one project.
    const functions =
      stage.projectId === PROJECT_ID ? ports.functions : await serveCallables(stage);
    const wire = new Wire(stage.projectId, { ...ports, functions });
    for (const service of ['auth', 'firestore', 'functions'] as const) {
      const server = createServer({ noDelay: true }, (socket) => wire.relay(service, socket));
      await once(server.listen(0, localEmulators.host), 'listening');
      wire.servers.push(server);
      wire.address.ports[service] = (server.address() as AddressInfo).port;
    }
    return wire;
  }

  set(state: Wire['state']) {
    this.state = state;
    this.sockets.forEach((socket) => socket.destroy());
  }

  close() {
    this.set('down');
    this.servers.forEach((server) => server.close());
  }

  private relay(service: Service, phone: Socket) {
    this.track(phone);
    if (this.state === 'down') phone.destroy();
    if (this.state !== 'up') return;

    const emulator = this.track(
      connect({ host: localEmulators.host, port: this.serverPorts[service], noDelay: true }),
    );
    phone.on('close', () => emulator.destroy()).pipe(emulator);
    emulator.on('close', () => phone.end());
    emulator.on('data', (data) => {
      if (service !== 'functions' || this.repliesToLose === 0) return void phone.write(data);
      this.repliesToLose -= 1;
      emulator.destroy();
    });
  }

  private track(socket: Socket) {
    this.sockets.add(socket);
    return socket
      .on('error', () => socket.destroy())
      .on('close', () => this.sockets.delete(socket));
  }
}

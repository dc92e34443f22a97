import { createServer as createHttp2Server } from 'node:http2';
import { connect, createServer, type Socket } from 'node:net';
import { localEmulators, PROJECT_ID, type EmulatorAddress } from '../../../dev/emulators';
import type { Stage } from '../../../dev/stage/stage';
import { listenOnLoopback } from '../loopbackServer';
import { serveCallables } from '../outside/serveCallables';

type Service = keyof EmulatorAddress['ports'];

// Under Node, Firestore speaks gRPC. If a connection fails, gRPC avoids that port for up to two
// minutes, in every client of the process. No phone does that. So a wire that is down fails each
// call instead, and no wire gives up its ports for another test to get.
const firestoreOutage = createHttp2Server((_request, response) => response.writeHead(503).end());

/** One phone's own way to the emulators, which a test can cut. `silent` accepts and never answers. */
export class Wire {
  readonly address = { host: localEmulators.host, ports: { ...localEmulators.ports } };
  /** How many of the next callable replies are lost after the server has acted. */
  repliesToLose = 0;
  state: 'up' | 'down' | 'silent' = 'up';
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
      wire.address.ports[service] = await listenOnLoopback(server);
    }
    return wire;
  }

  set(state: Wire['state']) {
    this.state = state;
    this.sockets.forEach((socket) => socket.destroy());
  }

  private relay(service: Service, phone: Socket) {
    this.track(phone);
    if (this.state === 'up') return this.passOn(service, phone);
    if (this.state === 'silent') return;
    if (service === 'firestore') firestoreOutage.emit('connection', phone.unref());
    else phone.destroy();
  }

  private passOn(service: Service, phone: Socket) {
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

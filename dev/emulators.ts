export const PROJECT_ID = 'demo-chorelark';

export interface EmulatorAddress {
  host: string;
  ports: { auth: number; firestore: number; functions: number };
}

export const localEmulators: EmulatorAddress = {
  host: '127.0.0.1',
  ports: { auth: 9099, firestore: 8080, functions: 5001 },
};

export function functionUrl(name: string, { host, ports } = localEmulators): string {
  return `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1/${name}`;
}

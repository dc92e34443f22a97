import { setLogLevel } from 'firebase/firestore';
import { format } from 'node:util';
import { reconnectGarbledStreams } from './garbledStreams';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => require('./localization'));
jest.mock('expo-notifications', () => require('./notifications'));
jest.mock('expo-splash-screen', () => require('./splashScreen'));
// It comes only as ES modules, which Node can load and Jest cannot.
jest.mock('jose', () => process.getBuiltinModule('node:module').createRequire(__filename)('jose'));

// Under Node, each Firestore client would compile the same gRPC messages afresh.
jest.mock('@grpc/proto-loader', () => {
  const loader = jest.requireActual('@grpc/proto-loader');
  return { ...loader, fromJSON: require('../remembered').remembered(loader.fromJSON) };
});

// Updates come from real listeners at their own pace, so they cannot be wrapped in `act`.
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

// These are read for nearly every element. Each getter is a `require`, which is slow under Jest.
const reactNative = require('react-native');
for (const name of ['Platform', 'Pressable', 'StyleSheet', 'Text', 'View', 'useWindowDimensions'])
  Object.defineProperty(reactNative, name, { value: reactNative[name] });

// React Native's preset makes this a mock, which would remember each of React's millions of calls.
performance.now = Date.now;

setLogLevel('error');
reconnectGarbledStreams();

// A call that a test cuts off leaves its time-out running, which must not keep Jest from exiting.
const startTimer = setTimeout;
Object.assign(globalThis, {
  setTimeout: (...values: Parameters<typeof setTimeout>) => startTimer(...values).unref(),
});

const complaints: string[] = [];

function complain(...parts: unknown[]) {
  const text = format(...parts);
  // The sheet looks for a native view, which no test has. Firestore logs each connection that is cut.
  if (!/scrollable node handle|@firebase\/firestore:/.test(text)) complaints.push(text);
}

Object.assign(console, { warn: complain, error: complain });

afterEach(() => {
  const logged = complaints.splice(0);
  if (logged.length > 0) throw new Error(`The app logged a warning: ${logged[0]}`);
});

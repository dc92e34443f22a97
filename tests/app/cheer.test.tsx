import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo, Button } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { CheerHost } from '../../src/components/CheerHost';
import { CheerProvider, useCheer } from '../../src/context/CheerContext';
import { ThemeProvider } from '../../src/context/ThemeContext';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));
jest.mock('../../src/context/PhoneStateContext', () => ({
  usePhoneState: () => ({ appearance: 'light' }),
}));

const unspoken = { includeHiddenElements: true };
const drawn = jest.fn();

function Finish({ name }: { name: string }) {
  const cheer = useCheer();
  drawn(name);
  return <Button title={name} onPress={() => cheer(`Well done, ${name}!`)} />;
}

function samFinishes({ isMotionReduced = false } = {}) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  render(
    <ThemeProvider>
      <CheerProvider>
        <Finish name="Sam" />
        <Finish name="Mia" />
        <CheerHost />
      </CheerProvider>
    </ThemeProvider>,
  );
  fireEvent.press(screen.getByText('Sam'));
}

const wait = (milliseconds: number) => act(() => jest.advanceTimersByTime(milliseconds));
const shownCheer = () => screen.queryByTestId('cheer', unspoken);

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('a cheer is felt, and read out', () => {
  samFinishes();
  expect(notificationAsync).toHaveBeenCalledWith('success');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Well done, Sam!');
});

test('a cheer takes no touch', () => {
  samFinishes();
  expect(shownCheer()).toHaveStyle({ pointerEvents: 'none' });
});

test('a cheer ends by itself', () => {
  samFinishes();
  wait(1500);
  expect(shownCheer()).toBeNull();
});

test('a second child’s cheer gets its full time', () => {
  samFinishes();
  wait(1000);
  fireEvent.press(screen.getByText('Mia'));
  wait(1000);
  expect(shownCheer()).toHaveTextContent('Well done, Mia!');
});

test('a cheer redraws nothing beneath it', () => {
  samFinishes();
  expect(drawn.mock.calls).toEqual([['Sam'], ['Mia']]);
});

test('under reduced motion, the cheer is in full view at once', () => {
  samFinishes({ isMotionReduced: true });
  expect(shownCheer()).toHaveStyle({ opacity: 1 });
});

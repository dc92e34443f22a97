import { act, renderHook } from '@testing-library/react-native';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions, Platform } from 'react-native';
import { useColumn } from '../../src/components/useColumn';
import { useUprightPhone } from '../../src/hooks/ui/useUprightPhone';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(),
}));

function resize(width: number, height: number) {
  const size = { width, height, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

test.each([
  [360, 640, { width: 360, gutter: 0 }],
  [820, 1180, { width: 680, gutter: 70 }],
  [1180, 820, { width: 680, gutter: 250 }],
])('at %i × %i, content keeps to %j', (width, height, column) => {
  const { result } = renderHook(useColumn);
  resize(width, height);
  expect(result.current).toEqual(column);
});

describe('on Android', () => {
  beforeAll(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  test.each([
    ['a phone stays upright', 412, 915, OrientationLock.PORTRAIT_UP],
    ['a phone that starts on its side turns upright', 915, 412, OrientationLock.PORTRAIT_UP],
    ['a small old tablet rotates', 533, 853, OrientationLock.DEFAULT],
  ])('%s', (_, width, height, lock) => {
    resize(width, height);
    renderHook(useUprightPhone);
    expect(lockAsync).toHaveBeenLastCalledWith(lock);
  });

  test('a folding phone turns upright as it is closed', () => {
    resize(840, 700);
    renderHook(useUprightPhone);
    resize(360, 840);
    expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.PORTRAIT_UP);
  });
});

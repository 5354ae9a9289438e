import { renderHook } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import { setAppState } from '../../test/phone';
import { useForeground } from './useForeground';

test('an app that comes to the front between its first render and its effects knows it', async () => {
  await setAppState('background');
  const { result } = renderHook(() => {
    useLayoutEffect(() => void Object.assign(AppState, { currentState: 'active' }), []);
    return useForeground();
  });
  expect(result.current).toBe(true);

  await setAppState('background');
  expect(result.current).toBe(false);
});

import { act, renderHook } from '@testing-library/react-native';

import { setLiveScale } from './live-scales';
import { useThrottledLiveScales } from './use-throttled-live-scales';

const LIVE_SCALE = { status: 'live', weight: 1, unit: 'kg', isStable: true, isNet: false };

function renderThrottled() {
  jest.useFakeTimers();
  setLiveScale('A', LIVE_SCALE);
  return renderHook(useThrottledLiveScales).result;
}

test('delivers the latest of several weights in one refresh', () => {
  const result = renderThrottled();
  act(() => [2, 3].forEach((weight) => setLiveScale('A', { ...LIVE_SCALE, weight })));
  expect(result.current.A).toMatchObject({ weight: 1 });
  act(() => jest.advanceTimersByTime(100));
  expect(result.current.A).toMatchObject({ weight: 3 });
});

test.each([{ status: 'lost' }, { ...LIVE_SCALE, isStable: false }, undefined])(
  'delivers %j at once',
  (liveScale) => {
    const result = renderThrottled();
    act(() => setLiveScale('A', liveScale));
    expect(result.current.A).toEqual(liveScale);
  },
);

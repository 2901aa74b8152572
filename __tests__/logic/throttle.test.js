import {throttle} from '@/utils/async';

afterEach(() => jest.useRealTimers());

test('progress shows its first and its latest step, and none between', () => {
  jest.useFakeTimers();
  const shown = [];
  const show = throttle(100, step => shown.push(step));
  [1, 2, 3].forEach(step => show(step));
  expect(shown).toEqual([1]);
  jest.advanceTimersByTime(200);
  expect(shown).toEqual([1, 3]);
  show(4);
  expect(shown).toEqual([1, 3, 4]);
});

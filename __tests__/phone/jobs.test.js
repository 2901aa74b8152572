import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

import {createJob} from '@/store/jobs';
import {
  announce,
  dismissToasts,
  offerUndo,
  useToastStore,
} from '@/store/toastStore';

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  dismissToasts();
});
const pass = ms => jest.advanceTimersByTimeAsync(ms);

test('Cancel ends a job at once, even if its work never looks, and the late result is freed', async () => {
  const discard = jest.fn();
  const job = createJob({name: 'test', long: true, discard});
  const work = jest.fn(
    () => new Promise(done => setTimeout(done, 9000, 'file')),
  );
  job.run(work);
  job.run(work);
  expect(work).toHaveBeenCalledTimes(1);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  job.cancel();
  await pass(0);
  expect(job.state.getState().phase).toBe('idle');
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  await pass(9000);
  expect(discard.mock.calls).toEqual([['file']]);
  expect(job.state.getState().result).toBeUndefined();
});

const shown = () => useToastStore.getState().toasts[0];
const change = kind => ({
  kind,
  count: 1,
  text: count => `${count} ${kind}`,
  undo: jest.fn(async () => {}),
  commit: jest.fn(async () => {}),
});

test('two Undos that overlap become one, and neither loses its five seconds', async () => {
  const [first, second] = [change('deleted'), change('deleted')];
  offerUndo(first);
  await pass(4000);
  offerUndo(second);
  await pass(4900);
  expect(shown().text).toBe('2 deleted');
  shown().actions[0].run();
  await pass(9000);
  for (const {undo, commit} of [first, second]) {
    expect(undo).toHaveBeenCalledTimes(1);
    expect(commit).not.toHaveBeenCalled();
  }
});

test('one toast shows at a time, and an Undo is never displaced for good', async () => {
  const moved = change('moved');
  offerUndo(moved);
  offerUndo(change('deleted'));
  announce('Cover set');
  const texts = [];
  while (shown()) {
    texts.push(shown().text);
    await pass(5000);
  }
  expect(texts).toEqual(['1 deleted', '1 moved', 'Cover set']);
  expect(moved.commit).toHaveBeenCalledTimes(1);
});

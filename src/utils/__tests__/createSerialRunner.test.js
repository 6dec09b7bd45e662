import {createSerialRunner} from '../createSerialRunner';

const runForOneSecond = () => new Promise(resolve => setTimeout(resolve, 1000));

it('starts no task while another is running', async () => {
  const runSerially = createSerialRunner();
  const secondTask = jest.fn();
  runSerially(runForOneSecond);
  await jest.advanceTimersByTimeAsync(1);

  runSerially(secondTask);
  await jest.advanceTimersByTimeAsync(998);

  expect(secondTask).not.toHaveBeenCalled();
});

it('gives the calls made during a run the result of the last task', async () => {
  const runSerially = createSerialRunner();
  runSerially(runForOneSecond);
  await jest.advanceTimersByTimeAsync(1);

  const runs = [runSerially(() => 'second'), runSerially(() => 'third')];
  await jest.advanceTimersByTimeAsync(1000);

  expect(await Promise.all(runs)).toEqual(['third', 'third']);
});

it('runs a task after one that failed', async () => {
  const runSerially = createSerialRunner();
  await expect(
    runSerially(() => Promise.reject(new Error('Failed.'))),
  ).rejects.toThrow('Failed.');

  expect(await runSerially(() => 'second')).toBe('second');
});

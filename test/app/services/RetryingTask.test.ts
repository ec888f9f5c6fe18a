import { RETRY_DELAY_MS, RetryingTask } from "../../../src/app/services/RetryingTask";

jest.useFakeTimers();

it("repeats a failed task until it succeeds", async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error("offline")).mockResolvedValue(undefined);

  await new RetryingTask(task, jest.fn()).run();
  await jest.advanceTimersByTimeAsync(5 * RETRY_DELAY_MS);

  expect(task).toHaveBeenCalledTimes(2);
});

it("does not repeat a task after it is stopped", async () => {
  const task = jest.fn().mockRejectedValue(new Error("offline"));
  const retryingTask = new RetryingTask(task, jest.fn());
  await retryingTask.run();

  retryingTask.stop();
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(task).toHaveBeenCalledTimes(1);
});

it("does not start a call while the previous one is running", async () => {
  const task = jest.fn(() => new Promise<void>(() => undefined));
  const retryingTask = new RetryingTask(task, jest.fn());

  void retryingTask.run();
  void retryingTask.run();
  await jest.advanceTimersByTimeAsync(0);

  expect(task).toHaveBeenCalledTimes(1);
});

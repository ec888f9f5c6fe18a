const STACK_FRAME_PATTERN = /^\s+at .+(:\d+:\d+|\(native)\)?$/;

/**
 * Copies the type and the stack frames of `error` and drops its message, which can quote a name,
 * an address, a token or a server response.
 */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`Thrown value of type ${typeof error}`);

  const frames = (error.stack ?? "")
    .replace(error.message, "")
    .split("\n")
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  const redactedError = new Error(error.name);
  redactedError.name = error.name;
  redactedError.stack = [error.name, ...frames].join("\n");
  return redactedError;
}

/**
 * Runs each async function of `steps`, an array or async iterable, in order and even after a
 * failure. Then throws the failures.
 */
export async function runAllSteps(steps) {
  const errors = [];
  for await (const runStep of steps) {
    try {
      await runStep();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    const details = errors.map((error) => error.message).join('; ');
    throw new AggregateError(errors, `Failed steps (${errors.length}): ${details}`);
  }
}

/** Runs each async function of `steps` in order, even after a failure, then throws the failures. */
export async function runAllSteps(steps) {
  const errors = [];
  for (const runStep of steps) {
    try {
      await runStep();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    const details = errors.map((error) => error.message).join('; ');
    throw new AggregateError(
      errors,
      `${errors.length} of ${steps.length} steps failed: ${details}`,
    );
  }
}

interface PendingItem<Input, Output> {
  input: Input;
  resolve: (output: Output | undefined) => void;
  reject: (error: unknown) => void;
}

/**
 * Group commit: an input is processed at once when `processBatch` is idle, and otherwise joins the
 * next batch. `processBatch` returns one output per input, in the same order.
 */
export function createBatcher<Input, Output>(
  processBatch: (inputs: Input[]) => Promise<Output[]>
): (input: Input) => Promise<Output | undefined> {
  const queue: PendingItem<Input, Output>[] = [];
  let isProcessing = false;

  async function drainQueue(): Promise<void> {
    isProcessing = true;
    while (queue.length > 0) {
      const batch = queue.splice(0);
      try {
        const outputs = await processBatch(batch.map(item => item.input));
        batch.forEach((item, index) => item.resolve(outputs[index]));
      } catch (error) {
        for (const item of batch) item.reject(error);
      }
    }
    isProcessing = false;
  }

  return input =>
    new Promise((resolve, reject) => {
      queue.push({ input, resolve, reject });
      if (!isProcessing) void drainQueue();
    });
}

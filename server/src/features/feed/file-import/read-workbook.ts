import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import type { Sheet } from 'read-excel-file/node';
import { AppError } from '../../../platform/errors.ts';

const TIMEOUT_MS = 8_000;
const MAX_HEAP_MB = 96;

const libraryPath = createRequire(import.meta.url).resolve('read-excel-file/node');

const WORKER_SOURCE = `
  const { parentPort, workerData } = require('node:worker_threads');
  require(workerData.libraryPath)(Buffer.from(workerData.content))
    .then(sheets => parentPort.postMessage(sheets));
`;

function isResourceLimitError(error: unknown): boolean {
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  return code === 'ERR_WORKER_OUT_OF_MEMORY' || code === 'ABORT_ERR';
}

/**
 * Runs in a worker with a heap limit and a timeout, because the library fills the whole used
 * range: one stray cell far from the table would otherwise exhaust the server's memory.
 */
export async function readWorkbook(content: Buffer): Promise<Sheet[]> {
  const worker = new Worker(WORKER_SOURCE, {
    eval: true,
    execArgv: [],
    workerData: { libraryPath, content },
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
  });
  try {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const [sheets] = (await once(worker, 'message', { signal })) as [Sheet[]];
    return sheets;
  } catch (error) {
    throw isResourceLimitError(error)
      ? new AppError(413, 'import_too_large', `The workbook exceeds ${MAX_HEAP_MB} MB when read.`)
      : new AppError(422, 'import_unreadable', 'The file is not a valid XLSX workbook.');
  } finally {
    // An error that races with the termination has no other listener.
    await worker.on('error', () => undefined).terminate();
  }
}

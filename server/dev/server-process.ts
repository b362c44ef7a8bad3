import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { ScratchEnvironment } from './local-dependencies.ts';

export interface ProductionServer {
  url: string;
  processId: number;
  /** Resolves to the exit code, which is null when `signal` killed the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

interface ServerProcessOptions {
  /** `build` runs `dist/`, which must be up to date. */
  entryPoint?: 'build' | 'source';
  variables?: NodeJS.ProcessEnv;
  onLogLine?: (line: string) => void;
}

// The memory settings, here and in `env`, are those of `npm start`.
const nodeArguments = {
  build: ['--max-old-space-size=768', 'dist/main.js'],
  source: ['--import', 'tsx', 'src/main.ts'],
};

/** Runs the production entry point in its own process, on the environment's resources. */
export async function startProductionServer(
  environment: ScratchEnvironment,
  { entryPoint = 'build', variables, onLogLine }: ServerProcessOptions = {}
): Promise<ProductionServer> {
  const child = spawn(process.execPath, nodeArguments[entryPoint], {
    cwd: new URL('..', import.meta.url),
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      DATABASE_URL: environment.databaseUrl,
      SMTP_URL: environment.mailbox.smtpUrl,
      MAIL_FROM: 'hello@deskglow.example',
      AUTH_SECRET: environment.dependencies.authSecret,
      PUBLIC_URL: 'http://localhost',
      PORT: '0',
      MALLOC_ARENA_MAX: '2',
      MEDIA_DIRECTORY: environment.mediaDirectory,
      ...variables,
    },
  });
  const exit = once(child, 'exit');
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      onLogLine?.(line);
      if (line.includes('Server listening')) resolve((JSON.parse(line) as { port: number }).port);
    });
    void exit.then(() => reject(new Error(`The server exited with code ${child.exitCode}.`)));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    processId: child.pid ?? 0,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}

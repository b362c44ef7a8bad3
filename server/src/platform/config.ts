import { z } from 'zod';

const DatabaseConfig = z.object({ DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }) });

const ServerConfig = DatabaseConfig.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  AUTH_SECRET: z.string().min(32),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/+$/, '')),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  MEDIA_DIRECTORY: z.string().min(1),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
});

function parseEnvironment<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv
): Config {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(DatabaseConfig, environment).DATABASE_URL;
}

export function readConfig(environment: NodeJS.ProcessEnv): z.infer<typeof ServerConfig> {
  return parseEnvironment(ServerConfig, environment);
}

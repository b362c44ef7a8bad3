import addressparser from 'nodemailer/lib/addressparser';
import { z } from 'zod';
import type { FacebookPage } from './dependencies.ts';
import type { S3Bucket } from './storage/s3-media-store.ts';

const GRAPH_API_URL = 'https://graph.facebook.com';

const HttpUrl = z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/+$/, ''));

const DatabaseVariables = z.object({ DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }) });

const ServerVariables = DatabaseVariables.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  CONTACT_EMAIL: z.email().optional(),
  AUTH_SECRET: z.string().min(32),
  PUBLIC_URL: HttpUrl,
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
});

const S3Variables = z.object({
  S3_BUCKET_URL: HttpUrl,
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

const FacebookVariables = z.object({
  FACEBOOK_PAGE_ID: z.string(),
  FACEBOOK_PAGE_TOKEN: z.string(),
});

interface Config extends z.infer<typeof ServerVariables> {
  contactEmail: string;
  media: { directory: string } | { bucket: S3Bucket };
  facebookPage?: FacebookPage;
}

function parseVariables<Variables>(
  schema: z.ZodType<Variables>,
  environment: NodeJS.ProcessEnv
): Variables {
  // An environment file often lists an unused variable with an empty value.
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value))
  );
  if (!result.success)
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  return result.data;
}

function readMediaConfig(environment: NodeJS.ProcessEnv): Config['media'] {
  const directory = environment.MEDIA_DIRECTORY;
  if (Boolean(directory) === Boolean(environment.S3_BUCKET_URL)) {
    throw new Error('Set exactly one of MEDIA_DIRECTORY and S3_BUCKET_URL.');
  }
  if (directory) return { directory };

  const variables = parseVariables(S3Variables, environment);
  return {
    bucket: {
      url: variables.S3_BUCKET_URL,
      region: variables.S3_REGION,
      accessKeyId: variables.S3_ACCESS_KEY_ID,
      secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
    },
  };
}

function readFacebookPage(environment: NodeJS.ProcessEnv): FacebookPage | undefined {
  if (!environment.FACEBOOK_PAGE_ID && !environment.FACEBOOK_PAGE_TOKEN) return undefined;
  const variables = parseVariables(FacebookVariables, environment);
  return {
    graphUrl: GRAPH_API_URL,
    pageId: variables.FACEBOOK_PAGE_ID,
    accessToken: variables.FACEBOOK_PAGE_TOKEN,
  };
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseVariables(DatabaseVariables, environment).DATABASE_URL;
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = parseVariables(ServerVariables, environment);
  const [sender] = addressparser(variables.MAIL_FROM);
  return {
    ...variables,
    contactEmail: variables.CONTACT_EMAIL ?? sender?.address ?? variables.MAIL_FROM,
    media: readMediaConfig(environment),
    facebookPage: readFacebookPage(environment),
  };
}

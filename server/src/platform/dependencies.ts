import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import type { Database } from './database/client.ts';
import type { Mailer } from './mail/mailer.ts';
import type { MediaStore } from './storage/media-store.ts';

export interface FacebookPage {
  /** The Graph API's origin, without a version. */
  graphUrl: string;
  pageId: string;
  accessToken: string;
}

/** Everything that an entry point provides to the routes and jobs. */
export interface Dependencies {
  database: Database;
  clock: Clock;
  mailer: Mailer;
  mediaStore: MediaStore;
  logger: Logger;
  authSecret: string;
  trustedProxyCount: number;
  getPublicUrl: () => string;
  /** Where members reach the operator. */
  contactEmail: string;
  /** The Page whose posts the feed imports, when one is configured. */
  facebookPage?: FacebookPage;
}

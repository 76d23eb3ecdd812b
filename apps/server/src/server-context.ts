import type { Logger } from 'pino';

import type { Clock } from './clock';
import type { Database } from './database/connect';
import type { Metrics } from './metrics';
import type { Storage } from './storage/storage';
import type { TaskEvents } from './tasks/task-events';

/** The services that the API and the worker of one process share. */
export interface ServerContext {
  database: Database;
  storage: Storage;
  taskEvents: TaskEvents;
  clock: Clock;
  logger: Logger;
  metrics: Metrics;
}

import type { Logger } from '../Logger';

export const logger: Logger = {
  logError: (message, error) => console.error(message, error),
};

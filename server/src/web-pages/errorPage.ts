import type { Config } from '../config.js';
import type { SendError } from '../http/errorHandler.js';
import { getRequestLanguage } from '../http/language.js';
import { createFailurePage, HTML_CONTENT_TYPE, pageQuerySchema, sendPage } from './page.js';
import { webPageOperations } from './routes.js';

/** The first segment of each page's path, such as `/p`. No other operation starts with one. */
export const PAGE_PATH_PREFIXES = webPageOperations
  .filter(({ responseContentType }) => responseContentType === HTML_CONTENT_TYPE)
  .map(({ path }) => `/${path.split('/')[1]}`);

/** For the errors that a page's handler does not catch, such as a malformed URL or form. */
export function createErrorPageSender(config: Config): SendError {
  return (error, request, response) => {
    const query = pageQuerySchema.safeParse(request.query).data;
    const language = query?.language ?? getRequestLanguage(request);
    sendPage(response, config, createFailurePage(error, language, 'page'));
  };
}

import { useActionFeedback } from './useActionFeedback';
import { useServices } from './useServices';

/** Returns functions that open a URL, or one of the server's pages, in the browser. */
export function useOpenLink() {
  const { links, apiUrl } = useServices().device;
  const { runWithErrorReport } = useActionFeedback();

  const openUrl = (url) => runWithErrorReport(() => links.openUrl(url));
  const openServerPage = (path) => openUrl(apiUrl.replace(/\/?$/, path));

  return { openUrl, openServerPage };
}

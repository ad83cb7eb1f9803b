import { useToasts } from '../../design-system';
import { useServices } from '../../runtime/use-services';
import { buildMailtoUrl } from './build-mailto-url';

interface LinkActions {
  openUrl: (url: string) => void;
  openDirections: (address: string) => void;
  callPhone: (phone: string) => void;
  composeEmail: (email: string) => void;
}

/** Each action opens another app, or shows a toast if the phone has none for it. */
export function useLinkActions(): LinkActions {
  const { links } = useServices();
  const { showError } = useToasts();
  const openUrl = (url: string): void => void links.openUrl(url).catch(showError);
  return {
    openUrl,
    openDirections: (address) => void links.openDirections(address).catch(showError),
    callPhone: (phone) => openUrl(`tel:${phone}`),
    composeEmail: (email) => openUrl(buildMailtoUrl(email)),
  };
}

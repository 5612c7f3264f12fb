import {
  shareContent,
  type ShareContent,
  type ShareDestination,
} from '../../services/documents/shareContent';
import { useServices } from '../app/contexts';
import { useDialogs } from '../ui/DialogProvider';

const FAILURE_MESSAGES = {
  file_failed: {
    title: 'Couldn’t make the file',
    message: 'Your phone may be out of storage. Free some space and try again.',
  },
  failed: {
    title: 'Couldn’t share',
    message: 'The phone didn’t open its share options. Try again.',
  },
};

type Share = (content: ShareContent, destination: ShareDestination) => Promise<boolean>;

/** Returns a function that shares content, reports a failure, and resolves true on success. */
export function useShare(): Share {
  const { device } = useServices();
  const { showMessage } = useDialogs();
  return async (content, destination) => {
    const outcome = await shareContent(device, content, destination);
    if (outcome !== 'presented') await showMessage(FAILURE_MESSAGES[outcome]);
    return outcome === 'presented';
  };
}

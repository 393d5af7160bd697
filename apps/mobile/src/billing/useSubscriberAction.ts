import { useViewer } from '../api/useViewer';
import { promptSubscription } from '../stores/prompts';

/** Runs an action for a subscriber. Others meet the paywall, and go on once they have paid. */
export function useSubscriberAction(): (action: () => void) => void {
  const { isPro } = useViewer();
  return (action) => (isPro ? action() : promptSubscription(action));
}

import { promptSignIn } from '../stores/prompts';
import { useSession } from '../stores/session';
import { useMe } from './useMe';

interface Viewer {
  isRider: boolean;
  isDemo: boolean;
  /** False for a share link's viewer, who is shown no control that writes. */
  hasActions: boolean;
  isPro: boolean;
  /** Runs the start of a write, such as opening its form. The demo prompts sign-in instead. */
  guardWrite: (action: () => void) => void;
}

/** What the person looking at the app can do. */
export function useViewer(): Viewer {
  const kind = useSession(({ session }) => session.kind);
  const isPro = useMe().data?.isPro ?? false;
  return {
    isRider: kind === 'rider',
    isDemo: kind === 'demo',
    hasActions: kind !== 'link',
    isPro,
    guardWrite: (action) => (kind === 'demo' ? promptSignIn() : action()),
  };
}

/**
 * The tabs' library marks the open one with `accessibilityState`, which react-native-web drops, and
 * takes no other props. Returns the undoing.
 */
export function markOpenTab(index: number): () => void {
  const tabs = document.querySelectorAll(`[data-testid="tab_${index}"]`);
  tabs.forEach((tab) => tab.setAttribute('aria-current', 'true'));
  return () => tabs.forEach((tab) => tab.removeAttribute('aria-current'));
}

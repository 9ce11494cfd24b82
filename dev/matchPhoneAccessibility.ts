import { enableScreens } from 'react-native-screens';

/** Closes two gaps between the browser's accessibility tree and a phone's. */
export function matchPhoneAccessibility(): void {
  // On phones an inactive tab is detached, so its controls cannot take the focus.
  enableScreens();

  // A browser dialog needs a name, and the sheet library passes no props to its Modal.
  new MutationObserver(() => {
    document.querySelector('[role=dialog]')?.setAttribute('aria-label', 'Sheet');
  }).observe(document.body, { subtree: true, attributeFilter: ['role'] });
}

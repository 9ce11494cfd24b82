function updateElement(element: HTMLElement): void {
  // A phone detaches an inactive tab, so its controls cannot take the focus.
  element.style.visibility = element.ariaHidden === 'true' ? 'hidden' : '';
  // A browser dialog needs a name, and the sheet library passes no props to its Modal.
  if (element.role === 'dialog') {
    element.ariaLabel = 'Sheet';
  }
}

/** Closes two gaps between the browser's accessibility tree and a phone's. */
export function matchPhoneAccessibility(): void {
  const observer = new MutationObserver(mutations =>
    mutations.forEach(({ target }) => updateElement(target as HTMLElement)),
  );
  observer.observe(document.body, { subtree: true, attributeFilter: ['aria-hidden', 'role'] });
}

const CONTROL_SELECTOR = '[role=button], [role=radio], [role=switch]';

/**
 * A phone keeps the focus in a text field while a control is pressed. A browser moves it on
 * mousedown, which would remove the field's suggestions before the click reaches them.
 */
export function keepInputFocusOnPress(): void {
  document.addEventListener('mousedown', event => {
    const isTyping = document.activeElement?.matches('input, textarea');
    if (isTyping && event.target instanceof Element && event.target.closest(CONTROL_SELECTOR)) {
      event.preventDefault();
    }
  });
}

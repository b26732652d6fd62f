/** View props that hide off-screen content from screen readers and, in a browser, from the keyboard. */
export function getInertProps(isInert: boolean) {
  return { 'aria-hidden': isInert, inert: isInert };
}

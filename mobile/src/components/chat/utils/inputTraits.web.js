/** In a browser the input is told to grow, and Enter sends unless Shift is held. */
export const inputTraits = (send) => ({
  rows: 1,
  inputStyle: { fieldSizing: 'content' },
  onKeyPress(event) {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    send();
  },
});

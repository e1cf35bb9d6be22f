/** react-native-web lets Space press only buttons; a switch, radio or checkbox needs it too. */
export const pressOnSpace = {
  onKeyDown(event) {
    const { key, target, currentTarget } = event;
    if (key !== ' ' || target !== currentTarget || target.tagName === 'BUTTON') return;
    event.preventDefault();
    target.click();
  },
};

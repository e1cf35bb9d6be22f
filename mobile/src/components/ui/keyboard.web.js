// A browser makes room for its keyboard by itself, so the web app leaves the phone's library out.
import { ScrollView } from 'react-native';

export { Fragment as KeyboardProvider } from 'react';
export { View as KeyboardAvoidingView, View as KeyboardStickyView } from 'react-native';

/** Focusable, so that a page with only text on it can be scrolled by keyboard. */
export const KeyboardAwareScrollView = (props) => <ScrollView tabIndex={0} {...props} />;

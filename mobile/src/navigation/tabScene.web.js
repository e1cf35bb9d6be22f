import { useIsFocused } from '@react-navigation/native';

/** A browser keeps the other tabs under this one, where the keyboard could still reach them. */
export function TabScene({ children }) {
  const visibility = useIsFocused() ? 'visible' : 'hidden';
  return <div style={{ display: 'contents', visibility }}>{children}</div>;
}

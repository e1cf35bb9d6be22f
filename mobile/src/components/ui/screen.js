import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, space, useTheme } from '../../context/theme.js';
import { BackHeader } from './backHeader.js';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from './keyboard.js';
import { OfflineBar } from './offlineBar.js';

/**
 * The frame of every screen: clear of the status bar, home bar and keyboard, with the Offline bar.
 * `header` replaces the back header (null for none). With `scroll` the children scroll inside the
 * gutter; without it they fill the screen, as a list needs. `footer` stays above the keyboard.
 */
export function Screen({
  title,
  right,
  onBack,
  header = <BackHeader title={title} right={right} onBack={onBack} />,
  headerColor,
  background,
  scroll,
  scrollRef,
  footer,
  footerStyle,
  contentStyle,
  children,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottom = isAboveTabBar ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);

  const foot = Boolean(footer) && (
    <View
      style={[styles.footer, footerStyle]}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </View>
  );

  return (
    <View
      style={[styles.fill, { backgroundColor: background ?? colors.page, paddingBottom: bottom }]}
    >
      <View style={{ paddingTop: insets.top, backgroundColor: headerColor }}>{header}</View>
      <OfflineBar />
      {scroll ? (
        <>
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={footerHeight + space.xxl}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={[styles.content, contentStyle]}
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: bottom }}>{foot}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={[styles.fill, contentStyle]}>{children}</View>
          {foot}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
}));

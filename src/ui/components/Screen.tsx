import { useIsFocused } from "expo-router";
import { useState, type ReactNode, type Ref } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { size, space, themedStyles } from "@/theme";
import { useTopSheet } from "../overlays/openSheets";
import { Snackbar } from "../overlays/Snackbar";
import { Header, type HeaderProps } from "./Header";

/** Keeps a field's error line and suggestions in view with it. */
const ROOM_UNDER_FIELD = 72;

interface Props extends HeaderProps {
  children: ReactNode;
  /** The body neither scrolls nor pads: for a list or the camera. */
  fixed?: boolean;
  /** A scrolling body without padding. */
  bleed?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

export function Screen({
  children,
  fixed,
  bleed,
  footer,
  scrollRef,
  ...header
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const homeBar = header.tab ? 0 : insets.bottom;
  return (
    <View style={styles.screen}>
      <Header {...header} />
      <View
        role="main"
        style={[styles.body, !footer && { paddingBottom: homeBar }]}
      >
        {fixed ? (
          <View style={[styles.body, styles.column]}>{children}</View>
        ) : (
          <KeyboardAwareScrollView
            ref={scrollRef}
            tabIndex={0}
            bottomOffset={footerHeight + ROOM_UNDER_FIELD}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.column,
              styles.content,
              !bleed && styles.padded,
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
        )}
      </View>
      <KeyboardStickyView
        offset={{ opened: insets.bottom + (header.tab ? size.tabBar : 0) }}
        style={styles.dock}
      >
        <ScreenSnackbar />
        {footer ? (
          <View
            onLayout={(event) =>
              setFooterHeight(event.nativeEvent.layout.height)
            }
            style={[styles.footer, { paddingBottom: homeBar }]}
          >
            <View style={[styles.column, styles.footerContent]}>{footer}</View>
          </View>
        ) : (
          <View style={{ marginBottom: homeBar }} />
        )}
      </KeyboardStickyView>
      {footer ? <View style={{ marginBottom: footerHeight }} /> : null}
    </View>
  );
}

function ScreenSnackbar() {
  const inFront = useIsFocused();
  return useTopSheet() === undefined && inFront ? <Snackbar /> : null;
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  column: { width: "100%", maxWidth: size.column, alignSelf: "center" },
  content: { flexGrow: 1 },
  padded: { gap: space.lg, padding: space.lg },
  dock: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: "box-none",
  },
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
  footerContent: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
}));

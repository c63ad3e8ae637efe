import { useId, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, size, space, themedStyles } from "@/theme";
import { IconButton } from "../components/IconButton";
import { Row } from "../components/Stack";
import { Text } from "../components/Text";
import { DialogHost } from "./Dialog";
import { useOpenSheet, useTopSheet } from "./openSheets";
import { Overlay } from "./Overlay";
import { Snackbar } from "./Snackbar";

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
  footer?: ReactNode;
  /** Full height, with a body that neither scrolls nor pads: for a list or the camera. */
  fixed?: boolean;
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, onClose, children, footer, fixed }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const id = useId();
  useOpenSheet(id);
  const isTop = useTopSheet() === id;
  return (
    <Overlay
      label={title}
      position="bottom"
      onClose={onClose}
      style={[
        styles.sheet,
        fixed && styles.fill,
        { paddingBottom: useSafeAreaInsets().bottom },
      ]}
    >
      <Row style={styles.head}>
        <Text
          grow
          role="heading"
          aria-level={2}
          variant="heading"
          numberOfLines={2}
        >
          {title}
        </Text>
        <IconButton
          icon="close"
          color="muted"
          label={t("common.close")}
          onPress={onClose}
        />
      </Row>
      {fixed ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {isTop && <Snackbar />}
      {footer && <View style={styles.footer}>{footer}</View>}
      <DialogHost sheetId={id} />
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  sheet: {
    maxWidth: size.column,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  fill: { flex: 1 },
  head: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  content: { gap: space.lg, padding: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));

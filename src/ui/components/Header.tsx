import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { size, space, themedStyles } from "@/theme";
import { goBack } from "../goBack";
import { IconButton } from "./IconButton";
import { Row } from "./Stack";
import { Text } from "./Text";

export interface HeaderProps {
  title: string;
  /** A tab's own screen has no way back. */
  tab?: boolean;
  /** Before the title of a tab. */
  start?: ReactNode;
  /** Icon buttons in the colour `onFill`. */
  actions?: ReactNode;
  /** A second line on the orange, such as a search box. */
  below?: ReactNode;
}

export function Header({ title, tab, start, actions, below }: HeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={styles.column}>
        <Row gap="none" style={styles.bar}>
          {tab ? (
            start
          ) : (
            <IconButton
              icon="arrow-back"
              color="onFill"
              label={t("common.back")}
              onPress={goBack}
            />
          )}
          <Text
            grow
            role="heading"
            aria-level={1}
            variant={tab ? "title" : "heading"}
            color="onFill"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={tab && !start ? styles.firstTitle : styles.title}
          >
            {title}
          </Text>
          {actions}
        </Row>
        {below && <View style={styles.below}>{below}</View>}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  header: { backgroundColor: colors.header, alignItems: "center" },
  column: { width: "100%", maxWidth: size.column },
  bar: { minHeight: 56, paddingHorizontal: space.xs },
  title: { paddingHorizontal: space.xs },
  firstTitle: { paddingHorizontal: space.md },
  below: { paddingHorizontal: space.lg, paddingBottom: space.md },
}));

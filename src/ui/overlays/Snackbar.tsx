import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { create } from "zustand";
import { radius, size, space, themedStyles } from "@/theme";
import { IconButton } from "../components/IconButton";
import { ProgressBar } from "../components/Progress";
import { Column, Row } from "../components/Stack";
import { Text } from "../components/Text";
import { Touchable } from "../components/Touchable";
import { useAnnouncement } from "../useAnnouncement";

interface Snack {
  message: string;
  action?: { label: string; onPress(): void };
  /** A snack with progress stays until another replaces it. */
  progress?: { done: number; total: number };
  failure?: boolean;
}

const useSnack = create<Snack | null>(() => null);
let timer: ReturnType<typeof setTimeout> | undefined;

/** Shows a snackbar in place of the current one. Null clears it. */
export function showSnack(snack: Snack | null) {
  clearTimeout(timer);
  useSnack.setState(snack, true);
  if (snack && !snack.progress)
    timer = setTimeout(
      () => showSnack(null),
      snack.action || snack.failure ? 10_000 : 3500,
    );
}

export function dismissUndoSnack() {
  const snack = useSnack.getState();
  if (snack?.action && !snack.failure) showSnack(null);
}

export function Snackbar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const snack = useSnack();
  useAnnouncement(snack?.message);
  if (!snack) return null;
  const { message, action, progress, failure } = snack;
  return (
    <View style={styles.place}>
      <Row gap="none" style={[styles.bar, failure && styles.failure]}>
        <Column grow gap="sm" style={[styles.words, progress && styles.alone]}>
          <Text
            role={failure ? "alert" : "status"}
            variant="small"
            color="onFill"
            numberOfLines={failure ? undefined : 3}
          >
            {message}
          </Text>
          {progress && <ProgressBar label={message} {...progress} />}
        </Column>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              showSnack(null);
              action.onPress();
            }}
          >
            <Text variant="label" color={failure ? "onFill" : "snackbarAction"}>
              {action.label}
            </Text>
          </Touchable>
        )}
        {!progress && (
          <IconButton
            icon="close"
            color="onFill"
            label={t("common.hideMessage")}
            onPress={() => showSnack(null)}
          />
        )}
      </Row>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  place: {
    width: "100%",
    maxWidth: size.column,
    alignSelf: "center",
    padding: space.md,
    pointerEvents: "box-none",
  },
  bar: {
    minHeight: 48,
    paddingLeft: space.lg,
    borderRadius: radius.control,
    backgroundColor: colors.snackbar,
  },
  failure: { backgroundColor: colors.dangerFill },
  words: { paddingVertical: space.md },
  alone: { paddingRight: space.lg },
  action: {
    minHeight: size.touch,
    justifyContent: "center",
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
}));

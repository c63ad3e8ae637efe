import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { themedStyles } from "@/theme";
import { Button, openAppSettings, ScrollingEmptyState } from "@/ui";
import { Viewfinder } from "./_components/Viewfinder";
import type { ScanOptions } from "./_hooks/useBarcodeEvents";
import { useCameraAccess } from "./_hooks/useCameraAccess";

const COMPACT_HEIGHT = 160;

interface Props extends ScanOptions {
  /** Renders a short preview above other content, and nothing if the camera is unavailable. */
  isCompact?: boolean;
  /** Drawn over the top of the preview. */
  children?: ReactNode;
}

/** A barcode scanner that fills its parent. The camera runs only while the screen is visible. */
export function Scanner({ isCompact, children, ...scanOptions }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { permission, requestPermission, isVisible } = useCameraAccess();
  const [hasMountError, setHasMountError] = useState(false);

  function renderError(reason: "denied" | "failed", action: ReactNode) {
    if (isCompact) return null;
    return (
      <ScrollingEmptyState
        icon="camera-outline"
        title={t(`scanner.${reason}.title`)}
        message={t(`scanner.${reason}.message`)}
      >
        {action}
      </ScrollingEmptyState>
    );
  }

  if (permission && !permission.granted) {
    return renderError(
      "denied",
      <>
        {permission.canAskAgain && (
          <Button label={t("scanner.allow")} onPress={requestPermission} />
        )}
        <Button
          kind={permission.canAskAgain ? "quiet" : "primary"}
          label={t("scanner.openSettings")}
          onPress={openAppSettings}
        />
      </>,
    );
  }
  if (hasMountError) {
    return renderError(
      "failed",
      <Button
        label={t("common.retry")}
        onPress={() => setHasMountError(false)}
      />,
    );
  }
  return (
    <View style={[styles.preview, isCompact ? styles.compact : styles.full]}>
      {permission && isVisible && (
        <Viewfinder
          {...scanOptions}
          isCompact={isCompact}
          onMountError={() => setHasMountError(true)}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  preview: { overflow: "hidden", backgroundColor: colors.stage },
  full: { flexGrow: 1 },
  compact: { height: COMPACT_HEIGHT },
}));

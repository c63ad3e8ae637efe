import { CameraView, type BarcodeSettings } from "expo-camera";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, space, themedStyles } from "@/theme";
import { IconButton, Row, Text } from "@/ui";
import { useBarcodeEvents, type ScanOptions } from "../_hooks/useBarcodeEvents";
import { AimingFrame } from "./AimingFrame";

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ["ean13", "ean8", "upc_a", "upc_e"],
};

interface Props extends ScanOptions {
  isCompact?: boolean;
  onMountError(): void;
}

export function Viewfinder({ isCompact, onMountError, ...scanOptions }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cameraRef = useRef<CameraView>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { handleBarcode, isReadingAddOn } = useBarcodeEvents(
    cameraRef,
    scanOptions,
  );
  return (
    <>
      <CameraView
        ref={cameraRef}
        style={StyleSheet.absoluteFill}
        enableTorch={isTorchOn}
        animateShutter={false}
        barcodeScannerSettings={BARCODE_SETTINGS}
        // Stays set while paused, because Android restarts the camera when it is added or removed.
        onBarcodeScanned={handleBarcode}
        onMountError={onMountError}
      />
      <AimingFrame isCompact={isCompact} />
      <Row style={styles.controls}>
        {!isCompact && (
          <View style={styles.hint}>
            <Text variant="small" color="onFill" maxFontSizeMultiplier={1.4}>
              {t(isReadingAddOn ? "scanner.readingAddOn" : "scanner.aimHint")}
            </Text>
          </View>
        )}
        <IconButton
          role="switch"
          aria-checked={isTorchOn}
          label={t("scanner.torch")}
          icon={isTorchOn ? "flashlight" : "flashlight-outline"}
          color="onFill"
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={[styles.torch, isTorchOn && styles.torchOn]}
        />
      </Row>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  controls: {
    position: "absolute",
    left: space.md,
    right: space.md,
    bottom: space.md,
  },
  hint: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
    backgroundColor: colors.scrim,
  },
  torch: {
    marginLeft: "auto",
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
  torchOn: { backgroundColor: colors.fill },
}));

import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
} from "react-native-zoom-toolkit";
import { useArchive } from "@/hooks/useArchive";
import { space, themedStyles } from "@/theme";
import { IconButton, Row, Text } from "@/ui";
import { PhotoImage } from "../PhotoImage";

/** Sized to the photo itself, so that panning stops at its edges. */
function ZoomablePhoto({ photoId }: { photoId: string }) {
  const dimensions = useWindowDimensions();
  const { width, height } = useArchive().getPhoto(photoId) ?? dimensions;
  return (
    <View style={fitContainer(width / height, dimensions)}>
      <PhotoImage
        photoId={photoId}
        size="full"
        contentFit="contain"
        allowDownscaling={false}
      />
    </View>
  );
}

const renderPhoto = (photoId: string) => <ZoomablePhoto photoId={photoId} />;

interface Props {
  photoIds: string[];
  initialIndex: number;
  /** Receives the index of the photo that was last shown. */
  onClose(index: number): void;
}

/** Full-screen photos with pinch and double-tap zoom. */
export function PhotoViewer({ photoIds, initialIndex, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const count = photoIds.length;
  const closeViewer = () => onClose(index);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t("item.sections.photos")}
      onRequestClose={closeViewer}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView
        style={styles.viewer}
        onAccessibilityEscape={closeViewer}
      >
        <Gallery
          ref={galleryRef}
          data={photoIds}
          initialIndex={initialIndex}
          windowSize={3}
          renderItem={renderPhoto}
          onIndexChange={setIndex}
        />
        <Row
          gap="none"
          style={[styles.toolbar, { paddingTop: insets.top + space.xs }]}
        >
          <IconButton
            icon="close"
            color="onFill"
            label={t("common.close")}
            onPress={closeViewer}
          />
          <Text grow role="status" variant="label" color="onFill">
            {t("item.photos.position", { position: index + 1, count })}
          </Text>
          {count > 1 && (
            <>
              <IconButton
                icon="chevron-back"
                color="onFill"
                label={t("item.photos.previous")}
                disabled={index === 0}
                onPress={() => galleryRef.current?.setIndex(index - 1)}
              />
              <IconButton
                icon="chevron-forward"
                color="onFill"
                label={t("item.photos.next")}
                disabled={index === count - 1}
                onPress={() => galleryRef.current?.setIndex(index + 1)}
              />
            </>
          )}
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.stage },
  toolbar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    padding: space.xs,
    backgroundColor: colors.scrim,
  },
}));

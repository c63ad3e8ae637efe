import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import {
  Carousel,
  Pagination,
  type CarouselPanGesture,
  type CarouselRef,
} from "react-native-reanimated-carousel";
import { radius, size, space, themedStyles, useTheme } from "@/theme";
import { CarouselPage, SWIPE_THRESHOLD } from "./CarouselPage";
import { PhotoViewer } from "./PhotoViewer";

const DOT_SIZE = 7;

/** Leaves vertical drags to the screen's scroll view. */
function configurePanGesture(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

export function PhotoCarousel({ photoIds }: { photoIds: string[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const dimensions = useWindowDimensions();
  const progress = useSharedValue(0);
  const carouselRef = useRef<CarouselRef>(null);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const count = photoIds.length;
  const width = Math.min(dimensions.width, size.column);
  const height = Math.min(width, dimensions.height / 2);
  const dotStyle = {
    width: DOT_SIZE,
    height: DOT_SIZE,
    backgroundColor: colors.onFill,
  };

  function closeViewer(index: number) {
    setViewerIndex(null);
    carouselRef.current?.scrollTo({ index, animated: false });
  }

  return (
    <View style={styles.frame}>
      <Carousel
        ref={carouselRef}
        data={photoIds}
        loop={false}
        // The default mode snaps back if the finger stops before lifting, however far it dragged.
        snapMode="nearest"
        snapMomentum={0.15}
        scrollEnabled={count > 1}
        renderWindowSize={3}
        progress={progress}
        onConfigurePanGesture={configurePanGesture}
        style={{ width, height }}
        renderItem={({ item: photoId, index }) => (
          <CarouselPage
            photoId={photoId}
            label={t("item.photos.position", { position: index + 1, count })}
            onPress={() => setViewerIndex(index)}
          />
        )}
      />
      {count > 1 && (
        <View aria-hidden style={styles.dots}>
          <Pagination
            count={count}
            progress={progress}
            containerStyle={styles.pagination}
            dotStyle={{ ...dotStyle, opacity: 0.45 }}
            activeDotStyle={{ ...dotStyle, opacity: 1 }}
          />
        </View>
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          photoIds={photoIds}
          initialIndex={viewerIndex}
          onClose={closeViewer}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { backgroundColor: colors.sunken },
  dots: {
    position: "absolute",
    bottom: space.md,
    alignSelf: "center",
    padding: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
    pointerEvents: "none",
  },
  pagination: { gap: DOT_SIZE },
}));

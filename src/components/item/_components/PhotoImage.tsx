import { Image, type ImageProps } from "expo-image";
import { StyleSheet, View } from "react-native";
import { usePhotoAddress } from "@/components/shelf";
import type { PhotoSize } from "@/lib/photos/photoStore";
import { Icon } from "@/ui";

interface Props extends Pick<
  ImageProps,
  "contentFit" | "blurRadius" | "allowDownscaling"
> {
  photoId: string;
  size: PhotoSize;
}

/** Fills its parent, which provides the accessible name. Shows an icon until the file is on the device. */
export function PhotoImage({ photoId, size, ...imageProps }: Props) {
  const uri = usePhotoAddress(photoId, size);
  return (
    <View aria-hidden style={styles.frame}>
      {uri ? (
        <Image
          {...imageProps}
          accessibilityLabel=""
          source={uri}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" size={32} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
});

import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { PhotoImage } from "../PhotoImage";

/** A touch that moves further than this many points is a swipe. */
export const SWIPE_THRESHOLD = 10;

interface Props {
  photoId: string;
  label: string;
  onPress(): void;
}

/** Uses a tap gesture: the page moves with the finger, so a `Pressable` can also fire after a swipe. */
export function CarouselPage({ photoId, label, onPress }: Props) {
  const tapGesture = Gesture.Tap()
    .maxDistance(SWIPE_THRESHOLD)
    .runOnJS(true)
    .onStart(onPress);
  return (
    <GestureDetector gesture={tapGesture}>
      <View
        accessible
        role="button"
        tabIndex={0}
        aria-label={label}
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={onPress}
        style={styles.page}
      >
        <PhotoImage photoId={photoId} size="thumbnail" blurRadius={24} />
        <PhotoImage photoId={photoId} size="full" contentFit="contain" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, overflow: "hidden" } });

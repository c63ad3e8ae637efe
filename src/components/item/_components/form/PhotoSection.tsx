import { ITEM_LIMITS } from "@rafta/core/item";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { radius, space, themedStyles } from "@/theme";
import { Button, Section, Spinner, Text, Touchable } from "@/ui";
import { useFormValue } from "../../_hooks/useItemForm";
import type { PhotoPicker } from "../../_hooks/usePhotoPicker";
import { FieldRow } from "../FieldRow";
import { PhotoImage } from "../PhotoImage";
import { PhotoSheet } from "./PhotoSheet";

const THUMBNAIL_SIZE = 88;

export function PhotoSection({ picker }: { picker: PhotoPicker }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [photoIds] = useFormValue("photoIds");
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const count = photoIds.length;
  const limit = ITEM_LIMITS.photos;
  const isAddDisabled = count >= limit || picker.pendingCount > 0;
  return (
    <Section title={t("item.sections.photos")}>
      {count + picker.pendingCount > 0 && (
        <>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.strip}
            contentContainerStyle={styles.thumbnails}
          >
            {photoIds.map((photoId, index) => (
              <Touchable
                key={photoId}
                aria-label={t(
                  index === 0
                    ? "item.photos.coverPosition"
                    : "item.photos.position",
                  { position: index + 1, count },
                )}
                onPress={() => setSelectedId(photoId)}
                style={styles.thumbnail}
              >
                <PhotoImage photoId={photoId} size="thumbnail" />
                {index === 0 && (
                  <Text
                    center
                    variant="caption"
                    color="onFill"
                    maxFontSizeMultiplier={1.4}
                    style={styles.coverTag}
                  >
                    {t("item.photos.cover")}
                  </Text>
                )}
              </Touchable>
            ))}
            {Array.from({ length: picker.pendingCount }, (_, index) => (
              <View key={index} style={styles.thumbnail}>
                <Spinner />
              </View>
            ))}
          </ScrollView>
          <Text variant="caption" color="muted">
            {t("item.photos.hint", { count, limit })}
          </Text>
        </>
      )}
      <FieldRow>
        <Button
          compact
          kind="secondary"
          icon="camera-outline"
          label={t("item.photos.camera")}
          disabled={isAddDisabled}
          onPress={picker.addFromCamera}
        />
        <Button
          compact
          kind="secondary"
          icon="images-outline"
          label={t("item.photos.gallery")}
          disabled={isAddDisabled}
          onPress={picker.addFromGallery}
        />
      </FieldRow>
      {selectedId && (
        <PhotoSheet photoId={selectedId} onClose={() => setSelectedId(null)} />
      )}
    </Section>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: { marginHorizontal: -space.lg },
  thumbnails: { gap: space.sm, paddingHorizontal: space.lg },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    justifyContent: "center",
    borderRadius: radius.cover,
    backgroundColor: colors.sunken,
    overflow: "hidden",
  },
  coverTag: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    paddingVertical: 2,
    backgroundColor: colors.fill,
  },
}));

import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { radius, themedStyles } from "@/theme";
import { Button, Column, Sheet } from "@/ui";
import { useFormValue, useItemForm } from "../../_hooks/useItemForm";
import { movePhoto, removePhoto } from "../../_lib/photoUpdates";
import { FieldRow } from "../FieldRow";
import { PhotoImage } from "../PhotoImage";

interface Props {
  photoId: string;
  onClose(): void;
}

/** Reorders or removes one photo of the form. */
export function PhotoSheet({ photoId, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { updateValues } = useItemForm();
  const [photoIds] = useFormValue("photoIds");
  const index = photoIds.indexOf(photoId);
  const moveToIndex = (nextIndex: number) =>
    updateValues((values) => movePhoto(values, photoId, nextIndex));

  function handleMakeCover() {
    onClose();
    moveToIndex(0);
  }

  function handleRemove() {
    onClose();
    updateValues((values) => removePhoto(values, photoId));
  }

  return (
    <Sheet
      title={t("item.photos.position", {
        position: index + 1,
        count: photoIds.length,
      })}
      onClose={onClose}
    >
      <View style={styles.preview}>
        <PhotoImage photoId={photoId} size="full" contentFit="contain" />
      </View>
      <Column>
        {photoIds.length > 1 && (
          <FieldRow>
            <Button
              compact
              kind="secondary"
              icon="arrow-back"
              label={t("item.photos.moveEarlier")}
              disabled={index === 0}
              onPress={() => moveToIndex(index - 1)}
            />
            <Button
              compact
              kind="secondary"
              icon="arrow-forward"
              label={t("item.photos.moveLater")}
              disabled={index === photoIds.length - 1}
              onPress={() => moveToIndex(index + 1)}
            />
          </FieldRow>
        )}
        <FieldRow>
          <Button
            compact
            kind="secondary"
            icon="trash-outline"
            label={t("item.photos.remove")}
            onPress={handleRemove}
          />
          <Button
            compact
            icon="star-outline"
            label={t("item.photos.makeCover")}
            disabled={index === 0}
            onPress={handleMakeCover}
          />
        </FieldRow>
      </Column>
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  preview: {
    aspectRatio: 4 / 3,
    borderRadius: radius.card,
    backgroundColor: colors.sunken,
    overflow: "hidden",
  },
}));

import { TYPE_LAYOUTS } from "@rafta/core/item";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { size, space } from "@/theme";
import { Icon, Text, Touchable } from "@/ui";
import type { DraftHandle } from "../../_hooks/useDraft";
import { useFormValue, useItemForm } from "../../_hooks/useItemForm";
import type { ItemDraft } from "../../_lib/drafts";
import {
  isTitleDerived,
  listUnsavedFields,
  type FormValues,
} from "../../_lib/formValues";

interface Props {
  initialValues: FormValues;
  draftHandle: DraftHandle<ItemDraft>;
}

/** Replaces the form with the run form, which takes over the series, number and publisher. */
export function AddRunButton({ initialValues, draftHandle }: Props) {
  const { t } = useTranslation();
  const { form } = useItemForm();
  const [type] = useFormValue("type");
  const { series, number, maker } = TYPE_LAYOUTS[type];
  if (number === null) return null;

  const openRunForm = async () => {
    const values = form.getValues();
    const isTitleTransferred = values[series] === "" || isTitleDerived(values);
    const transferredFields: unknown[] = [
      series,
      number,
      maker,
      "status",
      isTitleTransferred && "title",
    ];
    const isLossless = listUnsavedFields(initialValues, values).every((name) =>
      transferredFields.includes(name),
    );
    if (isLossless) await draftHandle.close();
    router.replace({
      pathname: "/item/run",
      params: {
        type,
        status: values.status,
        series: values[series] || values.title,
        number: values[number],
        maker: maker ? values[maker] : "",
      },
    });
  };

  return (
    <Touchable onPress={() => void openRunForm()} style={styles.button}>
      <Icon name="layers-outline" size={18} color="onFill" />
      <Text variant="label" color="onFill" maxFontSizeMultiplier={1.4}>
        {t("item.run.title")}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.md,
  },
});

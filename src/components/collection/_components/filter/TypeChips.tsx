import { ITEM_TYPES } from "@rafta/core/item";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { themedStyles } from "@/theme";
import { Chip, Chips } from "@/ui";
import { updateFilters, useFilterStore } from "../../_hooks/useFilterStore";

export function TypeChips() {
  const { t } = useTranslation();
  const styles = useStyles();
  const types = useFilterStore((state) => state.filters.types);
  return (
    <View style={styles.container}>
      <Chips scroll inset role="radiogroup" label={t("common.fields.type")}>
        <Chip
          label={t("collection.allTypes")}
          selected={types.length === 0}
          onPress={() => updateFilters({ types: [] })}
        />
        {ITEM_TYPES.map((type) => (
          <Chip
            key={type}
            label={t(`common.types.${type}`)}
            selected={types.length === 1 && types[0] === type}
            onPress={() => updateFilters({ types: [type] })}
          />
        ))}
      </Chips>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  container: {
    paddingVertical: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));

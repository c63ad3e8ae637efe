import { blankItem, fieldsInSeries, type Series } from "@rafta/core/item";
import { missingNumbers, numberKey } from "@rafta/core/numbering";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useArchive } from "@/hooks/useArchive";
import { useDefaultCurrency } from "@/hooks/useKept";
import { runWrite } from "@/hooks/write";
import { useLanguage } from "@/i18n";
import { Chip, Chips, Column, Row, Text } from "@/ui";

const INITIAL_CHIP_COUNT = 8;
const CHIP_COUNT_INCREMENT = 40;

interface Props {
  series: Series;
  ownedNumbers: readonly string[];
  wishlistNumbers: readonly string[];
}

/** The gaps in `ownedNumbers`. Pressing one adds that number to the wishlist. */
export function MissingNumberChips({
  series,
  ownedNumbers,
  wishlistNumbers,
}: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const archive = useArchive();
  const currency = useDefaultCurrency();
  const [chipCount, setChipCount] = useState(INITIAL_CHIP_COUNT);
  const [savingNumber, setSavingNumber] = useState<string | null>(null);
  const gaps = useMemo(
    () => missingNumbers(ownedNumbers, chipCount + 1),
    [ownedNumbers, chipCount],
  );
  if (gaps.length === 0) return null;

  async function addToWishlist(number: string) {
    const item = {
      ...blankItem(series.type, currency),
      ...fieldsInSeries(series, number, language),
      id: randomUUID(),
      status: "wishlist" as const,
    };
    setSavingNumber(number);
    await runWrite(
      () => archive.saveRecords({ items: [item] }),
      t("collection.series.added", { title: item.title }),
    );
    setSavingNumber(null);
  }

  const wishlistKeys = new Set(wishlistNumbers.map(numberKey));
  return (
    <Row>
      <Text aria-hidden variant="caption" color="muted">
        {t("collection.series.missing")}
      </Text>
      <Column grow>
        <Chips scroll label={t("collection.series.missing")}>
          {gaps
            .slice(0, chipCount)
            .map((number) =>
              wishlistKeys.has(numberKey(number)) ? (
                <Chip
                  key={number}
                  tinted
                  icon="heart"
                  label={number}
                  aria-label={t("collection.series.onWishlist", { number })}
                  onPress={() => router.navigate("/wishlist")}
                />
              ) : (
                <Chip
                  key={number}
                  icon="heart-outline"
                  label={number}
                  aria-label={t("collection.series.addToWishlist", { number })}
                  disabled={number === savingNumber}
                  onPress={() => void addToWishlist(number)}
                />
              ),
            )}
          {gaps.length > chipCount && (
            <Chip
              label={t("collection.series.showMore")}
              onPress={() => setChipCount(chipCount + CHIP_COUNT_INCREMENT)}
            />
          )}
        </Chips>
      </Column>
    </Row>
  );
}

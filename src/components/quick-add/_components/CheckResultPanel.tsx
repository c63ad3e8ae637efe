import { describeRuns } from "@rafta/core/numbering";
import type { Item } from "@rafta/core/records";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SourceCredit } from "@/components/item";
import { useArchiveRead } from "@/hooks/useArchive";
import { useKept } from "@/hooks/useKept";
import { useLookup } from "@/hooks/useLookup";
import type { Archive } from "@/lib/archive";
import { lastItemTypeSlot } from "@/lib/lastItemType";
import { space } from "@/theme";
import { Column, Text, TextField } from "@/ui";
import { useNewItemSettings } from "../_hooks/useNewItemSettings";
import { checkCode, type CheckResult } from "../_lib/checkCode";
import { CheckActions } from "./CheckActions";
import { MatchingItems } from "./MatchingItems";
import { VerdictBanner } from "./VerdictBanner";

type LookupStatus = ReturnType<typeof useLookup>["status"];

/** Selects the message that says what the verdict does not prove. */
function getCaveatKey(
  { verdict, items }: CheckResult,
  lookupStatus: LookupStatus,
) {
  switch (verdict) {
    case "probablyOwned":
    case "probablyWishlist":
      return "similar";
    case "series":
    case "assortment":
      return verdict;
    case "none":
      if (items.length > 0) return "otherCover";
      return lookupStatus === "matched" || lookupStatus === "idle"
        ? null
        : lookupStatus;
    default:
      return null;
  }
}

interface Props {
  code: string;
  onSearch(): void;
  onPurchase(item: Item): void;
}

/** Answers from the archive at once, and refines the answer when the lookup returns. */
export function CheckResultPanel({ code, onSearch, onPurchase }: Props) {
  const { t } = useTranslation();
  const settings = useNewItemSettings();
  const [defaultType] = useKept(lastItemTypeSlot);
  const [issueText, setIssueText] = useState("");
  const { status: lookupStatus, result: match } = useLookup(code, defaultType);
  const result = useArchiveRead(
    useCallback(
      (archive: Archive) =>
        checkCode(archive, { code, match, issueText, defaultType }, settings),
      [code, match, issueText, defaultType, settings],
    ),
  );
  const caveatKey = getCaveatKey(result, lookupStatus);
  // A shared code can list many items, so its actions go above them.
  const isSharedCode = ["series", "assortment"].includes(result.verdict);
  const actions = (
    <CheckActions
      code={code}
      issue={result.hasIssueInput ? issueText.trim() : ""}
      result={result}
      onSearch={onSearch}
      onPurchase={onPurchase}
    />
  );

  return (
    <Column style={styles.panel}>
      <VerdictBanner code={code} result={result} />
      {result.hasIssueInput && (
        <TextField
          label={t("common.fields.issueNumber")}
          placeholder={t("quickAdd.issuePlaceholder")}
          inputMode="numeric"
          enterKeyHint="done"
          value={issueText}
          onChangeText={setIssueText}
        />
      )}
      {caveatKey && (
        <Text variant="small" color="muted">
          {t(`quickAdd.check.caveats.${caveatKey}`)}
        </Text>
      )}
      {result.ownedNumbers.length > 0 && (
        <Text variant="label">
          {t("quickAdd.check.ownedNumbers", {
            numbers: describeRuns(result.ownedNumbers),
          })}
        </Text>
      )}
      {isSharedCode && actions}
      <MatchingItems code={code} result={result} />
      {!isSharedCode && actions}
      {match && <SourceCredit source={match.source} />}
    </Column>
  );
}

const styles = StyleSheet.create({ panel: { padding: space.lg } });

import type { Account } from "@rafta/core/accounts";
import { useTranslation } from "react-i18next";
import { Column, IconDisc, Row, Text } from "@/ui";

export function AccountSummary({ account }: { account: Account }) {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <IconDisc icon="person" size={48} />
      <Column grow gap="none">
        <Text variant="caption" color="muted">
          {t("account.signedInAs")}
        </Text>
        <Text variant="strong">{account.email}</Text>
      </Column>
    </Row>
  );
}

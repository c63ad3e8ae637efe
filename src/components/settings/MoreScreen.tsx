import { router } from "expo-router";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { useSyncDescription } from "@/components/sync";
import { useAccount } from "@/hooks/useAccount";
import { Menu, MenuTile, Screen } from "@/ui";
import { DefaultCurrencyTile } from "./_components/DefaultCurrencyTile";
import { LanguageTile } from "./_components/LanguageTile";

type LinkTileProps = Omit<ComponentProps<typeof MenuTile>, "onPress"> & {
  href: string;
};

function LinkTile({ href, ...tileProps }: LinkTileProps) {
  return <MenuTile {...tileProps} onPress={() => router.navigate(href)} />;
}

function AccountTile() {
  const { t } = useTranslation();
  const { account } = useAccount();
  const syncDetail = useSyncDescription()?.details[0];
  const accountDetail = account?.email ?? t("settings.accountHint");
  return (
    <LinkTile
      href="/account"
      icon="person-outline"
      label={t("account.title")}
      detail={syncDetail ? `${syncDetail}\n${accountDetail}` : accountDetail}
    />
  );
}

export function MoreScreen() {
  const { t } = useTranslation();
  const { account } = useAccount();
  return (
    <Screen tab title={t("common.tabs.more")}>
      <Menu>
        <AccountTile />
        <LinkTile href="/pro" icon="diamond-outline" label={t("pro.title")} />
      </Menu>
      <Menu title={t("common.tabs.collection")}>
        <LinkTile
          href="/tags"
          icon="pricetags-outline"
          label={t("common.fields.tags")}
        />
        <LinkTile
          href="/reminders"
          icon="alarm-outline"
          label={t("reminders.title")}
        />
        <LinkTile
          href="/import"
          icon="download-outline"
          label={t("settings.import")}
        />
        <LinkTile
          href="/export"
          icon="share-outline"
          label={t("settings.export")}
        />
        <LinkTile
          href="/deleted"
          icon="trash-outline"
          label={t("collection.deleted.title")}
        />
      </Menu>
      <Menu title={t("settings.discover")}>
        <LinkTile
          href="/news"
          icon="newspaper-outline"
          label={t("settings.news")}
        />
        <LinkTile
          href="/recommendations"
          icon="sparkles-outline"
          label={t("settings.recommendations")}
        />
      </Menu>
      <Menu title={t("settings.title")}>
        <LanguageTile />
        <DefaultCurrencyTile />
        <LinkTile
          href="/about"
          icon="information-circle-outline"
          label={t("settings.about.title")}
        />
        {account && (
          <LinkTile
            danger
            href="/delete-account"
            icon="person-remove-outline"
            label={t("settings.deleteAccount")}
          />
        )}
      </Menu>
    </Screen>
  );
}

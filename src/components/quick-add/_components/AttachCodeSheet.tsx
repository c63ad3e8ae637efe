import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ItemRow, WishlistPill } from "@/components/shelf";
import { useArchiveRead } from "@/hooks/useArchive";
import type { Archive } from "@/lib/archive";
import { space, themedStyles } from "@/theme";
import { EmptyState, PagedList, Row, SearchField, Sheet } from "@/ui";
import { useAttachCode } from "../_hooks/useAttachCode";
import { concatListings } from "../_lib/concatListings";

interface Props {
  code: string;
  onClose(): void;
}

/** Searches the collection and the wishlist for the item that `code` belongs to. */
export function AttachCodeSheet({ code, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const attachCode = useAttachCode(code);
  const [text, setText] = useState("");
  const items = useArchiveRead(
    useCallback(
      (archive: Archive) =>
        concatListings(
          archive.findItems({ status: "owned", text }),
          archive.findItems({ status: "wishlist", text }),
        ),
      [text],
    ),
  );

  return (
    <Sheet fixed title={t("quickAdd.attach.title")} onClose={onClose}>
      <View style={styles.search}>
        <SearchField value={text} onChange={setText} />
      </View>
      <View style={styles.list}>
        <PagedList
          rows={items}
          resetKey={text}
          renderItem={({ item }) => (
            <ItemRow
              item={item}
              onPress={async () => {
                if (await attachCode(item)) onClose();
              }}
            >
              {item.status === "wishlist" ? (
                <Row>
                  <WishlistPill />
                </Row>
              ) : null}
            </ItemRow>
          )}
          ListEmptyComponent={
            <EmptyState
              icon="search"
              title={t("quickAdd.attach.emptyTitle")}
              message={t("quickAdd.attach.emptyMessage")}
            />
          }
        />
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  search: { paddingHorizontal: space.lg, paddingVertical: space.md },
  list: { flex: 1, backgroundColor: colors.page },
}));

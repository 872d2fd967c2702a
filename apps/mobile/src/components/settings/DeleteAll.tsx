import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

import { useSheet } from "@/hooks/useSheet";

import { DeleteAllSheet } from "./DeleteAllSheet";
import { ActionRow } from "./Rows";

export function DeleteAll(): ReactNode {
  const { t } = useLingui();
  const sheet = useSheet<true>();
  return (
    <>
      <ActionRow
        glyph="trash"
        label={t`Delete all data`}
        testID="delete-all"
        onPress={() => sheet.open(true)}
      />
      {sheet.subject && <DeleteAllSheet onClosed={sheet.close} />}
    </>
  );
}

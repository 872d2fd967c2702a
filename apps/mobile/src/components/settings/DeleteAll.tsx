import type { ReactNode } from "react";

import { useSheet } from "@/hooks/useSheet";

import { DeleteAllSheet } from "./DeleteAllSheet";
import { ActionRow } from "./Rows";

export function DeleteAll(): ReactNode {
  const sheet = useSheet<true>();
  return (
    <>
      <ActionRow glyph="trash" label="Delete all data" onPress={() => sheet.open(true)} />
      {sheet.subject && <DeleteAllSheet onClosed={sheet.close} />}
    </>
  );
}

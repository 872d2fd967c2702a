import type { ReactNode } from "react";

import { NotFoundPage } from "@/components/shell/NotFoundPage";

export default function NotFoundRoute(): ReactNode {
  return (
    <NotFoundPage title="There is no such page" detail="This link doesn't lead anywhere in the diary." />
  );
}

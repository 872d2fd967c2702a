import type { ReactNode } from "react";

import { Detour } from "@/components/shell/Detour";

export default function NotFoundRoute(): ReactNode {
  return <Detour title="There is no such page" detail="This link doesn't lead anywhere in the diary." />;
}

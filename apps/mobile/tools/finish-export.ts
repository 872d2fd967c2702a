import { DIST } from "./browser";
import { makeInstallable } from "./offline";

void makeInstallable(DIST);

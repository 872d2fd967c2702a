import { readdirSync, readFileSync } from "node:fs";
import { dirname, join } from "node:path";

const read = (path) => readFileSync(path, "utf8");
const UNUSED = JSON.parse(/UNUSED = (.*);/.exec(read(require.resolve("../metro.config")))[1]);
const ROUTER = dirname(require.resolve("expo-router"));

// Otherwise the app would stop at launch, and only on a phone.
it.each(UNUSED)("Expo Router loads without touching %s, which the bundle leaves out", (name) => {
  const get = jest.fn();
  jest.doMock(name, () => new Proxy({}, { get }));
  const users = readdirSync(ROUTER, { recursive: true })
    .map((file) => join(ROUTER, file))
    .filter((path) => path.endsWith(".js") && read(path).includes(`require("${name}")`));
  users.forEach((path) => require(path));
  expect(users).not.toEqual([]);
  expect(get).not.toHaveBeenCalled();
});

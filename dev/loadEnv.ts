import { existsSync } from "node:fs";

const file = new URL("../.env", import.meta.url);
if (existsSync(file)) process.loadEnvFile(file);

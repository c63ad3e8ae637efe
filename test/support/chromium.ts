import "../../dev/loadEnv";
import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const PROGRAMS = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "google-chrome-stable",
];
const APPLICATIONS = ["Chromium", "Google Chrome"];

function findChromium(): string {
  const pathDirectories = (process.env.PATH ?? "").split(delimiter);
  const candidatePaths = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : [
        ...PROGRAMS.flatMap((name) =>
          pathDirectories.map((directory) => join(directory, name)),
        ),
        ...APPLICATIONS.map(
          (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
        ),
      ];
  const executablePath = candidatePaths.find(existsSync);
  if (!executablePath)
    throw new Error(
      "Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.",
    );
  return executablePath;
}

/** With a y4m file, the browser has a camera that films it. */
export function launchOptions(cameraVideo?: string) {
  const camera = [
    "--use-fake-device-for-media-stream",
    `--use-file-for-fake-video-capture=${cameraVideo}`,
  ];
  return {
    executablePath: findChromium(),
    args: ["--disable-gpu", "--disable-quic", ...(cameraVideo ? camera : [])],
  };
}

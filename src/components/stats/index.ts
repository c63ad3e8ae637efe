export { SnapshotRunner } from "./SnapshotRunner";
export { StatsScreen } from "./StatsScreen";

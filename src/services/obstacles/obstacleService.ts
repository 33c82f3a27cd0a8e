export function createObstacleService(): object {
  return {};
}

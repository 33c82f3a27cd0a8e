export function createTerrainService(): object {
  return {};
}

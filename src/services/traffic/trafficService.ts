export function createTrafficService(): object {
  return {};
}

export function createDrawingService(): object {
  return {};
}

export function createPlateService(): object {
  return {};
}

export function createPressService(): object {
  return {};
}

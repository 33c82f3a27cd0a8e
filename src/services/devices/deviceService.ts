export function createDeviceService(): object {
  return {};
}

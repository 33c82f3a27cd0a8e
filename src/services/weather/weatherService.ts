export function createWeatherService(): object {
  return {};
}

export function createSearchService(): object {
  return {};
}

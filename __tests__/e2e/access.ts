import { expect, type Cockpit } from './cockpit';

export async function expectAccessible({ page }: Cockpit) {
  // Loading axe costs more than running it, so a page keeps its copy.
  if (!(await page.evaluate(() => 'axe' in globalThis))) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  const violations = await page.evaluate(
    async () => (await globalThis.axe.run('body', { resultTypes: ['violations'] })).violations,
  );
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => [id, html.slice(0, 200), failureSummary]),
    );
  expect.soft(faults).toEqual([]);
}

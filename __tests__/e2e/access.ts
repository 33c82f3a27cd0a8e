import AxeBuilder from '@axe-core/playwright';
import { expect, type Cockpit } from './cockpit';

export async function expectAccessible({ page }: Cockpit) {
  const { violations } = await new AxeBuilder({ page }).include('body').analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => [id, html.slice(0, 200), failureSummary]),
    );
  expect.soft(faults).toEqual([]);
}

import AxeBuilder from '@axe-core/playwright';
import { expect, type Cockpit } from './cockpit';

export async function expectAccessible({ page }: Cockpit) {
  const { violations } = await new AxeBuilder({ page }).include('#root').analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual(
    [],
  );
}

import { DEMO_LOGINS, DEMO_PASSWORD } from '../../server/dev/demo/demo-logins';
import { TEST_EMAILS, TEST_PASSWORD } from './test-logins';

it('lists the addresses that the server seeds', () => {
  expect(Object.entries(TEST_EMAILS)).toEqual(Object.entries(DEMO_LOGINS).map(([role, { email }]) => [role, email]));
});

it("uses the seeded accounts' password", () => {
  expect(TEST_PASSWORD).toBe(DEMO_PASSWORD);
});

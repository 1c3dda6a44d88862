export const DEMO_PASSWORD = 'trecho123';

export interface DemoLogin {
  name: string;
  email: string;
}

export const DEMO_LOGINS = {
  independentTrucker: { name: 'João Batista', email: 'joao@trecho.test' },
  fleetOwner: { name: 'Marina Siqueira', email: 'marina@trecho.test' },
  fleetDriver: { name: 'Carlos Menezes', email: 'carlos@trecho.test' },
} satisfies Record<string, DemoLogin>;

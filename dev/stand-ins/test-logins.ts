/** The accounts that the server's dev entry seeds. */
export const TEST_PASSWORD = 'trecho123';

export const TEST_EMAILS = {
  independentTrucker: 'joao@trecho.test',
  fleetOwner: 'marina@trecho.test',
  fleetDriver: 'carlos@trecho.test',
};

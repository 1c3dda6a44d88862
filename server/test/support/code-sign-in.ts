/** Requests a one-time code and reads it from the mail. */
export async function requestTestCode(server, email) {
  await server.api.post('/auth/code/request').send({ email }).expect(202);
  return server.sentMails.findLast(({ to }) => to === email).text.match(/\d{6}/)[0];
}

/** Returns the response of the verification, which `api` sends. */
export async function signInWithCode(server, email, api = server.api) {
  const code = await requestTestCode(server, email);
  return api.post('/auth/code/verify').send({ email, code });
}

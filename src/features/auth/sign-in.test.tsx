import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl, typeText } from '@test/user-actions';
import { buildAccount, createErrorResponse } from '@test/fake-api';
import { renderApp } from '@test/render-app';

const CODE_LABEL = 'Código do e-mail';

function rejectConnection() {
  throw new TypeError('Network request failed');
}

async function typeCredentials(email = 'joao@example.com') {
  await typeText('E-mail', email);
  await typeText('Senha', ' boleia 123');
}

async function openCodeScreen(account = buildAccount(), method = { name: 'Com código', role: 'tab' }) {
  const handlers = { 'POST /auth/code/request': () => new Response(null, { status: 202 }) };
  const app = await renderApp('/sign-in', { isSignedIn: false, account, handlers });
  await typeText('E-mail', 'joao@example.com');
  await pressControl(method.name, method.role);
  await pressControl('Enviar código');
  return app;
}

describe('with a password', () => {
  it('sends a clean e-mail and the password as typed', async () => {
    const logIn = jest.fn();
    await renderApp('/sign-in', { isSignedIn: false, handlers: { 'POST /auth/login': logIn } });
    await typeCredentials(' Joao@Example. com ');

    await pressControl('Entrar');

    expect(logIn.mock.calls[0][0].body).toEqual({ email: 'joao@example.com', password: ' boleia 123' });
  });

  it('retries with what was typed after the server was unreachable', async () => {
    const { api } = await renderApp('/sign-in', { isSignedIn: false });
    const logIn = api.handlers['POST /auth/login']!;
    api.handlers['POST /auth/login'] = jest.fn(logIn).mockImplementationOnce(rejectConnection);
    await typeCredentials();
    await pressControl('Entrar');

    await pressControl('Tentar de novo');

    expect(screen).toHavePathname('/');
  });

  it('sends one request for a double tap', async () => {
    const { api } = await renderApp('/sign-in', { isSignedIn: false });
    await typeCredentials();

    fireEvent(screen.getByLabelText('Senha'), 'submitEditing');
    await pressControl('Entrar');

    expect(api.requests.filter((request) => request === 'POST /auth/login')).toHaveLength(1);
  });

  it('reveals the password on request', async () => {
    await renderApp('/sign-in', { isSignedIn: false });

    await pressControl('Mostrar senha');

    expect(screen.getByLabelText('Senha')).toHaveProp('secureTextEntry', false);
  });
});

describe('with a one-time code', () => {
  it('is not blocked by the error of an empty password', async () => {
    const handlers = { 'POST /auth/code/request': () => new Response(null, { status: 202 }) };
    await renderApp('/sign-in', { isSignedIn: false, handlers });
    await typeText('E-mail', 'joao@example.com');
    await pressControl('Entrar');

    await pressControl('Esqueci a senha');
    await pressControl('Enviar código');

    expect(screen).toHavePathname('/code');
  });

  it('submits a pasted code by itself', async () => {
    await openCodeScreen();

    await typeText(CODE_LABEL, 'Seu código: 048 291');

    expect(screen).toHavePathname('/');
  });

  it('clears a wrong code and says why', async () => {
    const { api } = await openCodeScreen();
    api.handlers['POST /auth/code/verify'] = () => createErrorResponse(401, 'invalid_code');

    await typeText(CODE_LABEL, '048291');

    expect(screen.getByText(/Código incorreto/)).toBeOnTheScreen();
    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
  });

  it('keeps the code when the server is unreachable', async () => {
    const { api } = await openCodeScreen();
    api.handlers['POST /auth/code/verify'] = rejectConnection;

    await typeText(CODE_LABEL, '048291');

    expect(screen.getByRole('button', { name: 'Tentar de novo' })).toBeOnTheScreen();
    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('048291');
  });

  it('allows one resend a minute', async () => {
    await openCodeScreen();
    expect(screen.queryByRole('button', { name: 'Enviar outro código' })).toBeNull();
    await act(() => jest.advanceTimersByTimeAsync(61_000));

    await pressControl('Enviar outro código');

    expect(screen.getByText('Você pode pedir outro código em 60 s')).toBeOnTheScreen();
  });

  it('offers a new password to a user who forgot it, and lets them skip it', async () => {
    await openCodeScreen(buildAccount(), { name: 'Esqueci a senha', role: 'button' });
    await typeText(CODE_LABEL, '048291');
    expect(screen.getByText('Crie uma senha nova')).toBeOnTheScreen();

    await pressControl('Agora não');

    expect(screen).toHavePathname('/');
  });

  it('offers a password when the verification left the account without one', async () => {
    await openCodeScreen(buildAccount({ hasPassword: false }));

    await typeText(CODE_LABEL, '048291');

    expect(screen.getByText(/Sua conta está sem senha/)).toBeOnTheScreen();
  });
});

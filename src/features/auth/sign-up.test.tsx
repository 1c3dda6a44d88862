import { act, screen } from '@testing-library/react-native';
import { flushUpdates, pressControl, typeText } from '@test/user-actions';
import { createErrorResponse } from '@test/fake-api';
import { DRIVER_ACCOUNT, renderApp } from '@test/render-app';

async function submitSignUp(password = 'boleia 123') {
  await typeText('Seu nome', ' João Batista ');
  await typeText('E-mail', 'Joao@example.com ');
  await typeText('Senha', password);
  await pressControl('Criar conta');
}

describe('welcome', () => {
  it.each(['/', '/settings', '/onboarding', '/code', '/unknown'])('opens for a signed-out user at %s', async (url) => {
    await renderApp(url, { isSignedIn: false });

    expect(screen.getByRole('button', { name: 'Dirijo meu próprio caminhão' })).toBeOnTheScreen();
  });

  it.each([
    [401, 'unauthenticated', /Sua sessão terminou/],
    [403, 'access_revoked', /Seu acesso à frota foi encerrado/],
    [401, 'account_deleted', /A conta foi excluída/],
  ] as const)('explains a session that ended with %i %s', async (status, code, expectedNotice) => {
    const { api, getSession } = await renderApp('/settings');
    api.handlers['GET /sync'] = () => createErrorResponse(status, code);

    await act(() => getSession().sync.syncNow());
    await flushUpdates();

    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  });

  it('lets an archived driver delete their account', async () => {
    const { api, getSession } = await renderApp('/settings', { account: DRIVER_ACCOUNT });
    api.handlers['GET /sync'] = () => createErrorResponse(403, 'access_revoked');
    api.handlers['DELETE /account'] = () => new Response(null, { status: 204 });
    await act(() => getSession().sync.syncNow());
    await flushUpdates();

    await pressControl('Excluir conta');
    await pressControl('Excluir de vez');

    expect(screen.getByText(/A conta foi excluída/)).toBeOnTheScreen();
  });
});

describe('sign-up', () => {
  it("sends clean values and the phone's time zone", async () => {
    const signUp = jest.fn();
    await renderApp('/sign-up', { isSignedIn: false, handlers: { 'POST /auth/signup': signUp } });

    await submitSignUp();

    expect(signUp.mock.calls[0][0].body).toEqual({
      name: 'João Batista',
      email: 'joao@example.com',
      password: 'boleia 123',
      timeZone: 'America/Sao_Paulo',
    });
  });

  it('names the minimum length of a short password', async () => {
    await renderApp('/sign-up', { isSignedIn: false });

    await submitSignUp('1234567');

    expect(screen.getByText('A senha precisa de pelo menos 8 caracteres.')).toBeOnTheScreen();
  });

  it('carries a taken e-mail over to sign-in', async () => {
    const handlers = { 'POST /auth/signup': () => createErrorResponse(409, 'email_taken') };
    await renderApp('/sign-up', { isSignedIn: false, handlers });
    await submitSignUp();

    await pressControl('Já tenho conta');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('joao@example.com');
  });
});

describe('invite', () => {
  it('joins the fleet with the code inside a pasted message', async () => {
    const { api } = await renderApp('/sign-up?invite=true', { isSignedIn: false });
    api.handlers['POST /auth/invite'] = ({ body: { inviteCode } }) => {
      if (inviteCode !== 'K7MPQ3XW9R') return createErrorResponse(401, 'invalid_invite');
      api.account = DRIVER_ACCOUNT;
      return { user: DRIVER_ACCOUNT.user };
    };
    await submitSignUp();

    await typeText('Código de convite', 'Entre no Trecho com o código K7MPQ-3XW9R.');
    await pressControl('Entrar na frota');

    expect(screen.getByRole('tab', { name: 'Ajustes' })).toBeOnTheScreen();
  });

  it('leaves an owner when it is skipped', async () => {
    await renderApp('/sign-up?invite=true', { isSignedIn: false });
    await submitSignUp();

    await pressControl('Agora não');

    expect(screen.getByRole('tab', { name: 'Relatórios' })).toBeOnTheScreen();
  });
});

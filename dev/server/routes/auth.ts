import type { Schemas } from '../../../src/shared/api/types';
import { BUILDING, buildMembership, PASSWORD } from '../AccountStore';
import type { ServerContext } from '../context';
import { createError, toPage } from '../responses';

export const JOIN_CODE = 'GASAN234';
export const RESET_CODE = '12345678';
export const SECOND_BUILDING = {
  ...BUILDING,
  id: '00000000-0000-4000-8000-000000000002',
  name: 'Pangyo Innovation Tower',
};

function checkField(fieldName: string, isValid: boolean): void {
  if (!isValid) {
    throw createError(422, 'Check your input.', {
      [fieldName]: `The ${fieldName} is incorrect.`,
    });
  }
}

export function registerAuthRoutes({ router, accounts }: ServerContext) {
  const state = {
    password: PASSWORD,
    pushTargetBuildingId: BUILDING.id,
    sessions: [] as Schemas['ActiveSession'][],
  };

  router.handle(
    'post',
    '/auth/signup',
    ({ body: { name, email, joinCode } }) => {
      checkField('joinCode', joinCode === JOIN_CODE);
      const account = accounts.add({ name, email }, { status: 'pending' });
      return { token: accounts.issueToken(account), user: account.user };
    },
  );
  router.handle('post', '/auth/login', ({ body }) => {
    const account = accounts.accounts.find(
      ({ user }) => user.email === body.email,
    );
    if (!account || body.password !== state.password) {
      throw createError(401, 'The email or password is incorrect.');
    }
    return { token: accounts.issueToken(account), user: account.user };
  });
  router.handle('post', '/auth/logout', () => undefined);
  router.handle('post', '/auth/password-reset', () => undefined);
  router.handle('post', '/auth/password-reset/confirm', ({ body }) => {
    checkField('code', body.code === RESET_CODE);
    state.password = body.password;
  });

  router.handle('get', '/me', ({ account }) => account);
  router.handle('patch', '/me', ({ account, body }) => {
    Object.assign(account.user, body);
    return account;
  });
  router.handle('delete', '/me', ({ body }) =>
    checkField('password', body.password === state.password),
  );
  router.handle('put', '/me/password', ({ body }) => {
    checkField('currentPassword', body.currentPassword === state.password);
    state.password = body.newPassword;
  });
  router.handle('post', '/me/memberships', ({ account, body }) => {
    checkField('joinCode', body.joinCode === JOIN_CODE);
    account.memberships.push(
      buildMembership({ status: 'pending', building: SECOND_BUILDING }),
    );
    return account;
  });

  router.handle('get', '/me/sessions', () => toPage(state.sessions));
  router.handle('delete', '/me/sessions', ({ body }) => {
    checkField('password', body.password === state.password);
    state.sessions = state.sessions.filter(({ isCurrent }) => isCurrent);
  });

  router.handle('post', '/devices', () => undefined);
  router.handle('get', '/push-targets/{type}/{id}', () => ({
    buildingId: state.pushTargetBuildingId,
  }));

  return state;
}

import type { AccountCallDraft } from '../../../domain/accounts/calls';
import { currentLocale } from '../../i18n/translate';
import {
  signInWithPassword,
  signOut,
  signUp,
  type Confirmation,
  type Credentials,
} from '../server/auth';
import type { Backend } from '../server/backend';
import { callAccount } from '../server/calls';
import { changeSignIn } from '../server/changeSignIn';

export interface AccountActions {
  signUp(credentials: Credentials): Promise<Confirmation>;
  signIn(credentials: Credentials): Promise<Confirmation>;
  requestCode(email: string): Promise<void>;
  signInWithCode(input: AccountCallDraft<'confirmSignInCode'>): Promise<void>;
  pairPhone(input: AccountCallDraft<'pairPhone'>): Promise<void>;
  switchProfile(input: AccountCallDraft<'switchProfile'>): Promise<void>;
  openBoard(input: AccountCallDraft<'openBoard'>): Promise<void>;
  pairBoard(input: AccountCallDraft<'pairBoard'>): Promise<void>;
  signOutElsewhere(): Promise<void>;
  /** For an account that has nothing on the phone yet. */
  cancelSignIn(): Promise<void>;
  createHousehold(input: AccountCallDraft<'createHousehold'>): Promise<void>;
  joinHousehold(input: AccountCallDraft<'joinHousehold'>): Promise<{ householdId: string }>;
  deleteAccount(input: AccountCallDraft<'deleteAccount'>): Promise<void>;
}

export function createAccountActions(backend: Backend, endpointId: string): AccountActions {
  function signInThrough<
    Name extends
      | 'confirmSignInCode'
      | 'pairPhone'
      | 'switchProfile'
      | 'openBoard'
      | 'pairBoard'
      | 'signOutElsewhere',
  >(name: Name, input: AccountCallDraft<Name>): Promise<void> {
    return changeSignIn(backend, () => callAccount(backend, name, input));
  }

  return {
    signUp: (credentials) => signUp(backend, credentials),
    signIn: (credentials) => signInWithPassword(backend, credentials),
    requestCode: (email) =>
      callAccount(backend, 'requestSignInCode', { email, locale: currentLocale() }),
    signInWithCode: (input) => signInThrough('confirmSignInCode', input),
    pairPhone: (input) => signInThrough('pairPhone', { ...input, endpointId }),
    switchProfile: (input) => signInThrough('switchProfile', { ...input, endpointId }),
    openBoard: (input) => signInThrough('openBoard', { ...input, endpointId }),
    pairBoard: (input) => signInThrough('pairBoard', { ...input, endpointId }),
    signOutElsewhere: () => signInThrough('signOutElsewhere', {}),
    cancelSignIn: () => signOut(backend),
    createHousehold: (input) =>
      callAccount(backend, 'createHousehold', { ...input, locale: currentLocale() }),
    joinHousehold: (input) =>
      callAccount(backend, 'joinHousehold', { ...input, locale: currentLocale() }),
    deleteAccount: (input) => callAccount(backend, 'deleteAccount', input),
  };
}

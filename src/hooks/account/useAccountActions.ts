import { usePhoneState } from '../../context/PhoneStateContext';
import { useServices } from '../../context/ServicesContext';
import { createAccountActions, type AccountActions } from '../../data/resources/account';
import type { Credentials } from '../../data/server/auth';

export type { Credentials };

export function useAccountActions(): AccountActions {
  return createAccountActions(useServices().backend, usePhoneState().endpointId);
}

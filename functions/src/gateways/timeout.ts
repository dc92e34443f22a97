import { SECOND } from '../../../domain/time/durations';

export const GATEWAY_TIMEOUT = 8 * SECOND;

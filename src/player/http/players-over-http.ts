import { type Services } from '../../services';
import { type Transport } from '../transport';
import { createHttpClient } from './http-client';
import { looksLikePlayer } from './probe';

/** The two services that reach players. Every entry builds them this way, on its own transport. */
export function playersOverHttp(
  transport: Transport,
): Pick<Services, 'createClient' | 'looksLikePlayer'> {
  return {
    createClient: (login) => createHttpClient(transport, login),
    looksLikePlayer: (address) => looksLikePlayer(transport.fetch, address),
  };
}

import { type Reply, type Transport } from '../../src/player/transport';

export type Exchange = { request: string; reply: Reply | null };

/** Keeps each raw reply, of which the client hands on only the fields that the app reads. */
export function recording(transport: Transport, exchanges: Exchange[]): Transport {
  function begin(method: string, url: string): Exchange {
    const { pathname, search } = new URL(url);
    const exchange = { request: `${method} ${pathname}${search}`, reply: null };
    exchanges.push(exchange);
    return exchange;
  }

  return {
    async fetch(url, init) {
      const exchange = begin(init.method ?? 'GET', url);
      const response = await transport.fetch(url, init);
      exchange.reply = { status: response.status, body: await response.clone().text() };
      return response;
    },
    async upload(upload) {
      const exchange = begin('POST', upload.url);
      exchange.reply = await transport.upload(upload);
      return exchange.reply;
    },
  };
}

import { createHttpClient } from '../../../src/player/http/http-client';

export const LOGIN = { host: '127.0.0.1', port: 8000, username: 'pi', password: 'pi' };

/** Gives the same reply to every request, and sends nothing. `urls` gets each request's URL. */
export function transportAnswering({ status, body, headers = {} }, urls = []) {
  return {
    async fetch(url) {
      urls.push(url);
      return { status, headers: new Headers(headers), text: async () => body };
    },
    upload: async () => ({ status, body }),
  };
}

/** The real HTTP client on such a transport. */
export function clientAnswered(reply, urls = []) {
  return createHttpClient(transportAnswering(reply, urls), LOGIN);
}

export function successWith(data) {
  return { status: 200, body: JSON.stringify({ success: true, stat_message: 'OK', data }) };
}

export function fileToSend() {
  const { signal } = new AbortController();
  return { uri: 'menu.jpg', mime: 'image/jpeg', signal, onProgress() {} };
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import axios from 'axios';

import { TEST_API_URL } from './createFakeServices';

interface ProxyResponse {
  status: number;
  data: unknown;
}

/** Returns the response for the phone, or `undefined` to drop the connection. `forward` calls the server. */
type Interceptor = (forward: () => Promise<ProxyResponse>, body: unknown) => Promise<ProxyResponse | undefined>;

/** Stands between one phone and the test server, so that a test can break the connection. Use `url` as the API address. */
export async function startNetworkProxy() {
  const interceptors: { path: string; intercept: Interceptor }[] = [];
  const requests: { path: string; body: unknown }[] = [];
  let isConnected = true;

  const server = createServer(async (request, response) => {
    if (!isConnected) return response.destroy();

    const { url, method, headers } = request;
    const path = url.split('?')[0];
    const text = (await buffer(request)).toString();
    const body = text === '' ? undefined : JSON.parse(text);
    requests.push({ path, body });
    const forward = () =>
      axios({
        baseURL: TEST_API_URL,
        url,
        method,
        data: body,
        headers: { authorization: headers.authorization },
        validateStatus: null,
      });

    const index = interceptors.findIndex((interceptor) => interceptor.path === path);
    const answer = await (index === -1 ? forward() : interceptors.splice(index, 1)[0].intercept(forward, body));
    if (answer === undefined) return response.destroy();
    response.writeHead(answer.status, { 'content-type': 'application/json', connection: 'close' });
    response.end(JSON.stringify(answer.data));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    setConnected(value: boolean) {
      isConnected = value;
    },
    /** Each call handles one request for `path`, in order. */
    interceptNext(path: string, intercept: Interceptor) {
      interceptors.push({ path, intercept });
    },
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}

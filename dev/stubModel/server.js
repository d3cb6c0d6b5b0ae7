const { once } = require('node:events');
const http = require('node:http');
const { json: readJson } = require('node:stream/consumers');

const { modelPort } = require('../emulators/settings.json');

const STUB_MODEL = {
  baseUrl: `http://127.0.0.1:${modelPort}/v1`,
  modelId: 'stub',
  apiKey: 'stub-key',
};

function sendJson(response, status, body) {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

/**
 * Starts a Chat Completions endpoint on loopback and resolves to `{ stop }`.
 *
 * @param handleRequest Called with `{ body, headers }` and the `http.ServerResponse`.
 */
async function startModelServer(handleRequest) {
  const server = http.createServer(async (request, response) => {
    if (request.method !== 'POST' || request.url !== '/v1/chat/completions') {
      sendJson(response, 404, { error: { message: 'Expected POST /v1/chat/completions.' } });
      return;
    }
    try {
      handleRequest({ body: await readJson(request), headers: request.headers }, response);
    } catch (error) {
      sendJson(response, 400, { error: { message: error.message } });
    }
  });
  await once(server.listen(modelPort, '127.0.0.1'), 'listening');

  return {
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

module.exports = { sendJson, startModelServer, STUB_MODEL };

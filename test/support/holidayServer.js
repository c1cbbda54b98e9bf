import { once } from 'node:events';
import { createServer } from 'node:http';

/** Starts a loopback server whose `routes` map a path to a responder. Other paths are 404. */
export async function startHolidayServer() {
  const context = { routes: {}, requestedPaths: [] };
  const server = createServer((request, response) => {
    context.requestedPaths.push(request.url);
    (context.routes[request.url] ?? respondWithStatus(404))(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.baseUrl = `http://127.0.0.1:${server.address().port}`;
  context.stopServer = () => {
    server.closeAllConnections();
    server.close();
  };
  return context;
}

export function respondWithStatus(status, body) {
  return (response) => response.writeHead(status).end(body);
}

export function respondWithJson(value) {
  return respondWithStatus(200, JSON.stringify(value));
}

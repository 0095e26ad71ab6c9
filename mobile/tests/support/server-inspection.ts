export const getEntries = (server) => Object.values(server.state.entries);

export const getRequests = (server, url) =>
  server.requests.filter((request) => request.url === url);

export const getUploads = (server) => getRequests(server, '/sync/entries');

/** Runs `callback` once, after the server has handled `url` and before the phone has the response. */
export function interceptNextResponse(server, url, callback) {
  server.interceptResponse = async (request, response) => {
    if (request.url !== url) return response;
    server.interceptResponse = null;
    return callback(response);
  };
}

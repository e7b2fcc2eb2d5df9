import { once } from "node:events";

/** Binds `server` to 127.0.0.1 (`port` 0 picks a free port) and returns its `port`, `url` and `close` function. */
export const listenOnLoopback = async (server, port = 0) => {
    await once(server.listen(port, "127.0.0.1"), "listening");
    const boundPort = server.address().port;
    return {
        port: boundPort,
        url: `http://127.0.0.1:${boundPort}`,
        close: () => {
            server.close();
            server.closeAllConnections();
        },
    };
};

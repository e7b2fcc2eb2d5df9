// Serves the in-memory sync API, prints its URL, and exits when standard input closes.
// Reads the same limit variables as the Flask server.
import { startMemoryServer } from "./startMemoryServer.mjs";

const readNumber = (name) => (process.env[name] ? Number(process.env[name]) : undefined);

const { url, stop } = await startMemoryServer({
    maxDataSetBytes: readNumber("MAX_DATA_SET_BYTES"),
    tokenRequestsPerMinute: readNumber("TOKEN_REQUESTS_PER_MINUTE"),
    addressRequestsPerMinute: readNumber("ADDRESS_REQUESTS_PER_MINUTE"),
});
console.log(url);
process.stdin.on("end", stop).resume();

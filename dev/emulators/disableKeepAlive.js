// Preloaded into the Firebase CLI. With `--inspect-functions`, the CLI sends its one worker a
// function's name over IPC, and then the request over HTTP. On a reused connection the request can
// be read first, and runs the previous function. A new connection is read only after the name.
const http = require('node:http');

http.globalAgent = new http.Agent({ keepAlive: false });

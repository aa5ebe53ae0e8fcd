#!/usr/bin/env node
import {parseArgs} from 'node:util';
import open from 'open';
import {serveApp} from './serve.mjs';

const DEFAULT_PORT = 4620;
const HELP = `Usage: equestrian-training-planner [options]

Serves the app to this computer only, and opens it in your browser.

  --port <number>  port to serve on (default ${DEFAULT_PORT}); the browser keeps
                   a separate library for each port
  --no-open        do not open the browser
  -h, --help       show this text`;

const main = async () => {
  const {values} = parseArgs({
    options: {
      port: {type: 'string', default: String(DEFAULT_PORT)},
      'no-open': {type: 'boolean'},
      help: {type: 'boolean', short: 'h'},
    },
  });
  if (values.help) {
    console.log(HELP);
    return;
  }
  const port = Number(values.port);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(
      `--port takes a number from 1 to 65535, not "${values.port}".`,
    );
  }
  const {url} = await serveApp(port);
  console.log(`Equestrian Training Planner is at ${url} (Ctrl+C stops it)`);
  if (!values['no-open']) {
    await open(url);
  }
};

main().catch(error => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use. If the app is already running, open http://${error.address}:${error.port}/.\n` +
          'Otherwise free the port or pass --port; the browser keeps a separate library for each port.'
      : error.message,
  );
  process.exitCode = 1;
});

import getPort from 'get-port';
import { serveUntilInterrupted, startExpo } from './expo-server';

const port = await getPort({ port: 8081 });

await serveUntilInterrupted(
  startExpo(port, { EXPO_PUBLIC_BACKEND: 'memory' }),
  `
The demo is ready at http://localhost:${port}

You are Sanne. Simulated colleagues answer your requests, and ask you for a check
after each quiet half minute. Ctrl-C stops it.`
);

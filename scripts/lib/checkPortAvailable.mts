import {once} from 'node:events';
import {createServer} from 'node:net';

export type Listener = {
  name: string;
  host: string;
  port: number;
  /** The environment variable that sets the port. */
  variableName: string;
};

/** Throws an error that says what to do when the listener's address cannot be bound. */
export async function checkPortAvailable({
  name,
  host,
  port,
  variableName,
}: Listener): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    const {code, message} = error as NodeJS.ErrnoException;
    throw new Error(
      code === 'EADDRINUSE'
        ? `Port ${port} (${name}) is in use. Stop the process that "lsof -i :${port}" shows, or set ${variableName} to use another port.`
        : `${variableName} is invalid: ${message}`,
    );
  }
  await once(server.close(), 'close');
}

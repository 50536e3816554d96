import { findFreePort } from './network';

const DEFAULT_PORTS = {
  API_PORT: 8080,
  EXPO_PORT: 8081,
  PUSH_RELAY_PORT: 8088,
  SMTP_PORT: 1025,
  INBOX_PORT: 1080,
};

type PortVariable = keyof typeof DEFAULT_PORTS;

/** A port of `npm run dev`: the environment variable `name`, or its default. */
export const getPort = (name: PortVariable) =>
  Number(process.env[name] || DEFAULT_PORTS[name]);

export async function assertPortsAreFree() {
  for (const name of Object.keys(DEFAULT_PORTS) as PortVariable[]) {
    await findFreePort(getPort(name)).catch((error: Error) => {
      throw new Error(
        `Cannot use port ${getPort(name)} (${error.message}). Free it, or set ${name} to another port.`
      );
    });
  }
}

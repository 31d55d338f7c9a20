import { accessSync, constants } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';

import { LOOPBACK_HOST, type PortName, PORTS } from '../emulators/addresses';
import { UsageError } from './runScript';

function isExecutable(filePath: string): boolean {
  try {
    accessSync(filePath, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

/** Returns the program's full path. `advice` tells the developer how to get it. */
export function requireProgram(programName: string, advice: string): string {
  const programPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, programName))
    .find(isExecutable);
  if (!programPath) throw new UsageError(`${programName} is not on PATH. ${advice}`);
  return programPath;
}

export function isPortInUse(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(port, LOOPBACK_HOST);
    socket.on('error', () => resolve(false));
    socket.on('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}

export async function requireFreePorts(portNames: PortName[]): Promise<void> {
  for (const portName of portNames) {
    if (await isPortInUse(PORTS[portName])) {
      throw new UsageError(
        `Port ${PORTS[portName]} (${portName}) is busy. Stop its program, or shift every port with SOPAN_PORT_OFFSET=100.`,
      );
    }
  }
}

import { writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import firebaseConfig from '@/firebase.dev.json';

import { LOOPBACK_HOST } from './addresses';

export interface NetworkAccess {
  /** The address that the servers listen on. */
  bindHost: string;
  /** The address that clients connect to. */
  publicHost: string;
  firebaseConfigFile: string;
}

export const LOOPBACK_ACCESS: NetworkAccess = {
  bindHost: LOOPBACK_HOST,
  publicHost: LOOPBACK_HOST,
  firebaseConfigFile: 'firebase.dev.json',
};

/** Opens the stack to the local network. The emulators have no authentication, so this is opt-in. */
export function prepareLanAccess(): NetworkAccess {
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal);
  if (!lanAddress) throw new Error('--lan needs a network connection, but no interface has an IPv4 address.');

  const bindHost = '0.0.0.0';
  const lanConfig = structuredClone(firebaseConfig);
  for (const name of ['auth', 'firestore', 'functions'] as const) lanConfig.emulators[name].host = bindHost;
  // The CLI takes an emulator's host only from a config file, whose directory is the project's root.
  const firebaseConfigFile = 'firebase.lan.json';
  writeFileSync(firebaseConfigFile, JSON.stringify(lanConfig));
  return { bindHost, publicHost: lanAddress.address, firebaseConfigFile };
}

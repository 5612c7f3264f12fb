import { networkInterfaces } from 'node:os';

const LINK_LOCAL_PREFIX = '169.254.';
const VIRTUAL_INTERFACE_PATTERN =
  /^(br-|bridge|docker|tailscale|tun|utun|vbox|veth|virbr|vmnet|wg)/i;

/** The IPv4 address at which a phone on the same network reaches this machine, if there is one. */
export function findLanAddress(): string | undefined {
  return Object.entries(networkInterfaces())
    .filter(([interfaceName]) => !VIRTUAL_INTERFACE_PATTERN.test(interfaceName))
    .flatMap(([, addresses]) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .find(({ address }) => !address.startsWith(LINK_LOCAL_PREFIX))?.address;
}

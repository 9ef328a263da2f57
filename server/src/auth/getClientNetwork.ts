import ipaddr from 'ipaddr.js';

const IPV6_NETWORK_PART_COUNT = 4;

/** The subject of per-client limits: an IPv4 address, or the /64 of an IPv6 address, all of which one client holds. */
export function getClientNetwork(clientIp: string): string {
  if (!ipaddr.isValid(clientIp)) return clientIp;

  const address = ipaddr.process(clientIp);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, IPV6_NETWORK_PART_COUNT).join(':')
    : address.toString();
}

import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

// Providers commonly assign each customer a network of this size.
const IPV6_PREFIX_LENGTH = 56;

/** Identifies the client for rate limits: by its IPv4 address, or by its IPv6 network. */
export function getClientAddress({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/${IPV6_PREFIX_LENGTH}`).toString();
}

import { isIP } from 'node:net';

import ipaddr from 'ipaddr.js';

import { VaultError } from '../../core/errors.js';
import { urlFault } from '../../core/integrations.js';

const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');
const WITH_PORT = /^(\[.+\]|[^:]+):(\d+)$/;

/** A host as sockets take it: an IPv6 address without its brackets. */
export const bareHost = (host) => host.replace(/^\[(.+)\]$/, '$1').toLowerCase();

const isWithin = (address, [network, bits]) => address.kind() === network.kind() && address.match(network, bits);

/** Whether an IP address is on the public internet. Ranges that tunnel to an IPv4 address are not. */
export const isPublic = (address) => {
  const parsed = ipaddr.process(address);
  return parsed.range() === 'unicast' && (parsed.kind() === 'ipv4' || isWithin(parsed, GLOBAL_IPV6));
};

const covers = (entry, { host, address, port }) => {
  const [, listedHost = entry, listedPort] = entry.match(WITH_PORT) ?? [];
  if (listedPort && Number(listedPort) !== port) return false;
  const listed = bareHost(listedHost);
  if (listed === host) return true;
  if (!address) return false;
  if (ipaddr.isValidCIDR(listed)) return isWithin(ipaddr.process(address), ipaddr.parseCIDR(listed));
  return isIP(listed) > 0 && ipaddr.process(listed).toString() === ipaddr.process(address).toString();
};

const isListed = (target, allowHosts) => allowHosts.some((entry) => covers(entry.trim(), target));

/**
 * The rule for every connection that a user can make the server open.
 * @param {{ host: string, address: string, port: number }} target a host, and one address that it resolved to
 * @param {string[]} allowHosts the operator's exceptions: names or addresses, each with an optional port, and CIDR ranges
 */
export const mayReach = (target, allowHosts) => isPublic(target.address) || isListed(target, allowHosts);

export const notAllowed = (host) =>
  new VaultError(
    400,
    'address_not_allowed',
    `${host} is not a public address. The server's operator can allow it in MDVAULT_ALLOW_HOSTS.`,
  );

const invalid = (message) => new VaultError(400, 'invalid_url', message);

/**
 * Refuses a URL that can be seen to be unusable without resolving its name.
 * @returns {{ url: URL, host: string, port: number }}
 */
export const checkUrl = (text, allowHosts) => {
  const url = URL.parse(text);
  const fault = urlFault(url?.href ?? '');
  if (fault) throw invalid(fault);
  const host = bareHost(url.hostname);
  const port = Number(url.port || (url.protocol === 'https:' ? 443 : 80));
  const target = { host, port, address: isIP(host) ? host : undefined };
  if (target.address && !mayReach(target, allowHosts)) throw notAllowed(host);
  if (url.protocol === 'http:' && !isListed(target, allowHosts)) {
    throw invalid('The address must start with https://, unless its host is in MDVAULT_ALLOW_HOSTS.');
  }
  return { url, host, port };
};

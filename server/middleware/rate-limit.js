import ipaddr from 'ipaddr.js';

/** One IPv6 subscriber controls a whole /64, so it counts as one address. */
function getNetworkKey(ip = '') {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}

export function limitByIp({ rateLimitService }, limitName) {
  return async (request, _response, next) => {
    await rateLimitService.consumeLimit(limitName, getNetworkKey(request.ip));
    next();
  };
}

/** Goes after `requireSession`. */
export function limitByUser({ rateLimitService }, limitName) {
  return async (_request, response, next) => {
    await rateLimitService.consumeLimit(limitName, response.locals.session.userId);
    next();
  };
}

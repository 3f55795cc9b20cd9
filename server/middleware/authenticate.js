import { ApiError } from '../utils/api-error.js';

/** Sets `response.locals.session` from the bearer token: the only source of a request's user. */
export function requireSession({ sessionService }) {
  return async (request, response, next) => {
    const [, token] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    if (!token) throw new ApiError('unauthorized');
    response.locals.session = await sessionService.authenticateToken(token);
    next();
  };
}

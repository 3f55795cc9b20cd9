import morgan from 'morgan';

// No header, query string or body is logged: they can hold a token, a password or a code.
function formatRequest(tokens, request, response) {
  const [path] = request.originalUrl.split('?');
  const status = tokens.status(request, response) ?? '-';
  const durationMs = tokens['response-time'](request, response, 1) ?? '-';
  return `${request.method} ${path} ${status} ${durationMs} ms`;
}

export function createRequestLogger(logger) {
  return morgan(formatRequest, { stream: { write: (line) => logger.info(line.trimEnd()) } });
}

/** Logs no header, query string or body: they can hold a token, a password or a code. */
export function createRequestLogger(logger) {
  return ({ method, path }, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      const status = response.writableEnded ? response.statusCode : 'aborted';
      logger.info(`${method} ${path} ${status} ${(performance.now() - startTime).toFixed(1)} ms`);
    });
    next();
  };
}

/** Returns middleware that logs one line a request. It logs no header, query string or body. */
export function createRequestLogger(logger) {
  return function logRequest(request, response, next) {
    const startMs = performance.now();
    const { method, path } = request;
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startMs);
      logger.info(
        { method, path, status: response.statusCode, userId: request.user?.id, durationMs },
        'Request',
      );
    });
    next();
  };
}

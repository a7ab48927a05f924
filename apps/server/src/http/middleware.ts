import { Logger } from "@nestjs/common";
import type { NextFunction, Request, Response } from "express";

const logger = new Logger("HTTP");

/** Logs the matched route rather than the URL, which holds text chosen by the client. */
export function logRequest(request: Request, response: Response, next: NextFunction): void {
  const startTime = performance.now();
  response.on("finish", () => {
    logger.log({
      method: request.method,
      route: request.route?.path ?? null,
      status: response.statusCode,
      durationMs: Math.round(performance.now() - startTime),
    });
  });
  next();
}

export function disableCaching(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader("Cache-Control", "no-store");
  next();
}

import { StandardSchemaValidationPipe } from "@nestjs/common";
import { ApiException } from "../errors/api.exception.js";

/** Validates a parameter against its `schema`, and reports a failure as `invalid_request`. */
export class RequestValidationPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({
      exceptionFactory: (issues) =>
        new ApiException("invalid_request", this.formatIssueMessages(issues).join("; ")),
    });
  }
}

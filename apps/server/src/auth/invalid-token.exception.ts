import { ApiException } from "../errors/api.exception.js";

/** The only cause of a 401. The app signs the user out when it receives one. */
export class InvalidTokenException extends ApiException {
  constructor() {
    super("unauthorized", "The Bearer token is missing, expired or revoked.");
  }
}

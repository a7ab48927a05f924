export const FAILURE_MESSAGES = {
  request: "Couldn't reach the server",
  storage: "Couldn't save, try again",
};

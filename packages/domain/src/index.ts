export * from "./records";
export * from "./reminder/plannedNotification";

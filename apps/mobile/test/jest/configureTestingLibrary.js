import { configure } from "@testing-library/react-native";

// The default of 1 s for `findBy*` and `waitFor` is too short for a whole app on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

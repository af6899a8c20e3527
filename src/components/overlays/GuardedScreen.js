import { ErrorBoundary } from "react-error-boundary";
import { CrashScreen } from "./CrashScreen";

/** A fault stays inside its screen, so the tabs and the other screens still work. */
export function GuardedScreen({ children }) {
  return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>;
}

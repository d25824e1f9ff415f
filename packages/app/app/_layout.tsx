export { AppFrame as default } from "../src/components/frame/AppFrame";
export { CrashScreen as ErrorBoundary } from "../src/components/frame/CrashScreen";

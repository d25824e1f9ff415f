import "./src/services/notices/listen";
import "./src/services/leading/listen";
// The system may start the app for a background task alone, with no screen, so each task is
// defined from here: import its module below, before the router.
import "./src/services/live/background";
import "./src/services/collar/positions";
import "expo-router/entry";

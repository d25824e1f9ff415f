// Writes a GPX file off the main thread: a ground may have 50,000 stands.
export { writeGpx as default } from "@hgm/shared/gpx/write";

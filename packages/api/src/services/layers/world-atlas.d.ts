// Declared, since the compiler would otherwise work out a type from 3.6 MB of numbers.
declare module "world-atlas/countries-10m.json" {
  const atlas: import("topojson-specification").Topology;
  export default atlas;
}

const ring = (x: number, y: number, radius: number): string =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

/** Line icons on a 24 px grid. They are paths, so that they draw with no font or sprite at hand. */
export const ICONS = {
  stand: "M5 7l7-4 7 4M7 6.5V12h10V6.5M8.5 12L6 21M15.5 12L18 21M7.5 17h9",
  flag: "M7 21V4M7 5h11l-3 4 3 4H7",
  person: `${ring(12, 7.5, 3.5)}M5 20a7 6 0 0 1 14 0`,
  dog: `${ring(5, 11, 1)}${ring(9.3, 6, 1.1)}${ring(14.7, 6, 1.1)}${ring(19, 11, 1)}M12 12c-2.5 0-5 3.5-5 5.5 0 3 3 1.5 5 1.5s5 1.5 5-1.5c0-2-2.5-5.5-5-5.5z`,
  camera: `M3 8h4l2-3h6l2 3h4v11H3z${ring(12, 13, 3)}`,
  crosshair: `${ring(12, 12, 6.5)}M12 2v6M12 16v6M2 12h6M16 12h6`,
  eye: `M2 12c5-8.5 15-8.5 20 0c-5 8.5-15 8.5-20 0z${ring(12, 12, 2.5)}`,
  hoof: "M10 4C5 8 4 15 6 19c1 1.5 4 1.5 4-1zM14 4c5 4 6 11 4 15-1 1.5-4 1.5-4-1z",
  alert: "M12 4v10M12 19.5v.1",
  check: "M5 13l4.5 4.5L19 7",
  plus: "M12 5v14M5 12h14",
  cross: "M6 6l12 12M18 6L6 18",
  move: "M12 3v18M3 12h18M9 6l3-3 3 3M9 18l3 3 3-3M6 9l-3 3 3 3M18 9l3 3-3 3",
} as const;

export { drawPdf as default } from "../services/print/draw-pdf";

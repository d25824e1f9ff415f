import { MB, padded, pastCount, pastSize, tryLimits } from "../../support/limit-trials";
import { jpegOf, TINY_PDF, wavOf } from "../../support/media-files";
import { pastPixels, STREAMED, WHOLE } from "./pictures";

const upload = ({ admin }, file) => admin.fetch("POST", "/media", file);

/** A PDF ends with its end mark. */
const pdfOf = (bytes) => Buffer.concat([padded(TINY_PDF, bytes - 6), TINY_PDF.subarray(-6)]);

tryLimits("Media", {
  async "A photo's file"(bench, mb) {
    const photo = await jpegOf();
    return pastSize(mb * MB, (bytes) => upload(bench, padded(photo, bytes)));
  },

  "A photo": (bench, megapixels) => pastPixels(megapixels, (file) => upload(bench, file), STREAMED),

  "One that is not a plain JPEG or PNG": (bench, megapixels) =>
    pastPixels(megapixels, (file) => upload(bench, file), WHOLE),

  "A voice note's file": (bench, mb) =>
    pastSize(mb * MB, (bytes) => upload(bench, padded(wavOf(1), bytes))),

  "A voice note": (bench, seconds, graceS) =>
    pastSize((seconds + graceS) * 100, (hundredths) => upload(bench, wavOf(hundredths / 100))),

  "A PDF": (bench, mb) => pastSize(mb * MB, (bytes) => upload(bench, pdfOf(bytes))),

  "One user's uploads that are attached to nothing"(bench, mb) {
    const file = pdfOf((mb / 20) * MB);
    return pastCount(20, () => upload(bench, file));
  },
});

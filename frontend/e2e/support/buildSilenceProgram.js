import { ensureRemoveSilenceProgram } from "../../dev/preview/audio/handleRemoveSilence.mjs";

/** Playwright's global set-up: builds `remove_silence` before the workers start. */
export default function buildSilenceProgram() {
    ensureRemoveSilenceProgram();
}

// POST a 16-bit WAV file with `?threshold=DBFS`. The answer is the cut list, a line break, and the processed WAV file.
export const REMOVE_SILENCE_URL = "https://silence.example/remove";
